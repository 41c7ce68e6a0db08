export const ROLES = ["locum", "client"];
export const LANGUAGES = ["en", "nl"];
export const DEFAULT_LANGUAGE = "en";
export const VACANCY_TYPES = ["evening", "night", "weekend_day", "weekend_night", "other"];
// "draft" is absent: a draft exists only on the device until it is published.
export const VACANCY_STATUSES = ["open", "filled", "closed", "expired"];
export const RESPONSE_STATUSES = ["sent", "viewed", "accepted", "declined", "withdrawn"];
