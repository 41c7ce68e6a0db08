export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Lengths are in Unicode code points, counted after trimming.
export const MAX_NAME_LENGTH = 100;
export const MAX_LOCATION_LENGTH = 200;
export const MAX_EXPLANATION_LENGTH = 2000;
export const MAX_RESPONSE_MESSAGE_LENGTH = 1000;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REASON_LENGTH = 500;

export const RATE_RANGE = { min: 1, max: 500 };
export const POSITIONS_RANGE = { min: 1, max: 10 };
export const MAX_SHIFT_HOURS = 72;
export const MAX_REPEAT_DATES = 31;

export const DISTANCE_FILTER_RANGE = { min: 5, max: 200 };
export const RATE_FILTER_RANGE = { min: 0, max: 300 };

export const MAX_POSTINGS_PER_DAY = 500;
export const MAX_MESSAGES_PER_MINUTE = 120;
export const MAX_REPORTS_PER_DAY = 20;

export const MAX_DEVICES_PER_USER = 10;
export const MAX_DEVICE_TOKEN_LENGTH = 2000;

export const DEFAULT_PAGE_SIZE = 20;
export const PAGE_SIZE_RANGE = { min: 1, max: 100 };
export const MAX_BODY_KILOBYTES = 100;
export const MAX_IDEMPOTENCY_KEY_LENGTH = 200;
export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export const MAX_EMAIL_LENGTH = 254;
export const PASSWORD_LENGTH_RANGE = { min: 8, max: 128 };
export const BIG_NUMBER_LENGTH = 11;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const VERIFICATION_LIFETIME_MS = DAY_MS;
export const MAX_ATTEMPTS_PER_CODE = 5;
// perAccount exceeds perAccountAndIp, so that one IP address cannot lock an account's owner out.
export const ACCOUNT_RATE_LIMITS = {
  wrongPassword: { windowMs: 15 * MINUTE_MS, perAccountAndIp: 10, perIp: 100, perAccount: 100 },
  codeRequest: { windowMs: HOUR_MS, perAccountAndIp: 5, perIp: 100, perAccount: 20 },
  wrongCode: { windowMs: DAY_MS, perAccountAndIp: 20, perIp: 200, perAccount: 60 },
};
