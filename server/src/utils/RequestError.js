const DEFAULT_MESSAGES = {
  invalid_code: "That code isn’t right. Check it and try again.",
  expired_code: "That code has expired. Ask for a new one.",
  filtered_content:
    "That includes a word we don’t allow here. Could you say it another way?",
  unauthorized: "Please sign in again.",
  forbidden: "You don’t have permission to do that.",
  agreement_required: "Finish signing up first.",
  under_18: "Porchside is for adults aged 18 and over.",
  outside_us: "Porchside is available only in the United States.",
  suspended: "Your account is suspended.",
  blocked: "You can't message this member",
  not_found: "That is no longer available.",
  duplicate_display_name: "That name is taken. Try another.",
  already_reported: "You’ve already reported this message.",
  already_reviewed: "Another moderator has already reviewed this.",
  unsupported_media_type: "That photo can’t be read. Choose a JPEG or PNG.",
  rate_limited: "Slow down a little",
  internal_error: "Something went wrong on our side. Please try again.",
  service_unavailable:
    "Porchside is having trouble right now. Please try again soon.",
};

/** A refusal that the client receives as `{error: {code, message, ...details}}`. */
export class RequestError extends Error {
  constructor(
    code,
    { message = DEFAULT_MESSAGES[code], cause, ...details } = {}
  ) {
    super(message, { cause });
    this.code = code;
    this.details = details;
  }
}
