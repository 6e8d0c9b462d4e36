import {
  EXTRACTED_FIELDS,
  MIN_READABLE_IMAGE_WIDTH_PX,
  type ExtractedField,
  type ExtractionResult,
  type FlagReason,
} from '../../../contract';

const FLAGGED_CONFIDENCE = 0.5;

/** Random strings, in which no context tells `I`, `l` and `1` apart. */
const TOKEN_FIELDS: ExtractedField[] = ['meetingUrl', 'meetingId', 'passcode'];

export interface RecognitionQuality {
  originalWidth: number;
  uncertainWords: string[];
}

function getFlagReason(
  result: ExtractionResult,
  field: ExtractedField,
  { originalWidth, uncertainWords }: RecognitionQuality,
): FlagReason | undefined {
  if (originalWidth < MIN_READABLE_IMAGE_WIDTH_PX) {
    return 'narrow_image';
  }
  if (TOKEN_FIELDS.includes(field) && /\p{L}/u.test(String(result[field]))) {
    return 'ocr_token';
  }
  return undefined;
}

/** Flags the found fields that OCR may have misread. A flag of the extractor keeps its reason. */
export function flagRecognizedFields(
  result: ExtractionResult,
  quality: RecognitionQuality,
): ExtractionResult {
  const confidence = { ...result.confidence };
  const flagReasons = { ...result.flagReasons };
  for (const field of EXTRACTED_FIELDS) {
    const reason = getFlagReason(result, field, quality);
    if (reason && confidence[field] !== undefined) {
      confidence[field] = Math.min(confidence[field], FLAGGED_CONFIDENCE);
      flagReasons[field] ??= reason;
    }
  }
  return { ...result, confidence, flagReasons };
}
