export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MIN_AGE = 18;
export const MAX_AGE = 120;
export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 20;
export const MAX_EMAIL_LENGTH = 254;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;
export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

// Text lengths count Unicode code points.
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REPORT_NOTE_LENGTH = 300;
export const MAX_SUPPORT_NOTICE_LENGTH = 1000;

export const MESSAGE_PAGE_SIZE = 50;
export const MAX_UNREAD_COUNT = 100;
export const MAX_QUEUED_MESSAGES = 20;

export const MAX_PICKED_PHOTO_BYTES = 10_000_000;
export const MAX_PHOTO_BYTES = 2_000_000;
export const MAX_PHOTO_DIMENSION = 1600;
export const MAX_PHOTO_PIXELS = 25_000_000;

export const REPORT_HIDE_THRESHOLD = 3;
export const REPORT_CONTEXT_SIZE = 5;
export const TEMPORARY_SUSPENSION_MS = 7 * DAY_MS;
export const ROOM_PUSH_INTERVAL_MS = 10 * MINUTE_MS;

export const RETENTION_DAYS = {
  abandonedSignUp: 7,
  emailRestriction: 30,
  removedContent: 30,
  unattachedPhoto: 1,
  accountErasure: 1,
  reportedContentErasure: 30,
};

export const RATE_LIMITS = {
  messages: { count: 10, windowMs: MINUTE_MS },
  reactions: { count: 60, windowMs: MINUTE_MS },
  reports: { count: 20, windowMs: HOUR_MS },
  uploads: { count: 20, windowMs: 10 * MINUTE_MS },
  threads: { count: 20, windowMs: DAY_MS },
  exports: { count: 10, windowMs: HOUR_MS },
  codesPerEmail: { count: 5, windowMs: 15 * MINUTE_MS },
  codesPerIpAddress: { count: 30, windowMs: 15 * MINUTE_MS },
};
