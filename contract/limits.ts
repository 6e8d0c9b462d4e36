export const MAX_TEXT_LENGTH = 8_000;
export const MAX_IMAGE_BYTES = 1.5 * 1024 * 1024;
export const MAX_IMAGE_BASE64_LENGTH = Math.ceil(MAX_IMAGE_BYTES / 3) * 4;
export const MAX_IMAGE_SIDE_PX = 1_600;

/** Text in a narrower image is too small to recognize reliably. */
export const MIN_READABLE_IMAGE_WIDTH_PX = 450;

export const REQUEST_TIMEOUT_MS = 20_000;

/** The app flags a field for review when its confidence is below this value. */
export const FLAG_CONFIDENCE_THRESHOLD = 0.7;

// An extracted value has the limits of the interview field that it fills.
export const MAX_COMPANY_LENGTH = 100;
export const MAX_POSITION_LENGTH = 100;
export const MAX_ROUND_LENGTH = 100;
export const MAX_MEETING_URL_LENGTH = 2_048;
export const MAX_MEETING_ID_LENGTH = 100;
export const MAX_PASSCODE_LENGTH = 100;
export const MAX_LOCATION_LENGTH = 300;
export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 480;
