/** HTTP status of each error code. Socket acknowledgements use the same codes. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  filtered_content: 400,
  unauthorized: 401,
  forbidden: 403,
  agreement_required: 403,
  under_18: 403,
  outside_us: 403,
  suspended: 403,
  blocked: 403,
  not_found: 404,
  duplicate_display_name: 409,
  already_reported: 409,
  already_reviewed: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** Returns true when the error `code` means that the person may not join. */
export function isRefusalCode(code) {
  return code === "under_18" || code === "outside_us";
}

export const ROOM_TITLES = {
  main: "Main",
  anxiety: "Anxiety",
  depression: "Depression",
  bipolar: "Bi-Polar Disorder",
  ptsd: "PTSD",
  adhd: "ADHD",
  autism: "Autism",
};

export const ROOM_IDS = Object.keys(ROOM_TITLES);
export const NOTIFICATION_TARGETS = ["all", "dm", ...ROOM_IDS];
export const REACTION_EMOJIS = ["heart", "hug", "thumbs_up", "strong", "pray"];
export const REPORT_REASONS = [
  "harassment",
  "self_harm_risk",
  "spam",
  "explicit",
  "other",
];
export const SUSPENSION_DURATIONS = ["7_days", "permanent"];

/** The sender of every message whose author deleted their account. */
export const FORMER_MEMBER = Object.freeze({
  id: null,
  display_name: "Former member",
  role: "member",
});

/** The other member of a thread that is no longer accessible. */
export const UNAVAILABLE_MEMBER = Object.freeze({
  ...FORMER_MEMBER,
  display_name: "Unavailable member",
});
