import {
  EXTRACTED_FIELDS,
  MIN_READABLE_IMAGE_WIDTH_PX,
  type ExtractedField,
  type ExtractionResult,
  type FlagReason,
} from '../../../contract';
import type { Recognition } from './OcrPool';

const FLAGGED_CONFIDENCE = 0.5;

/** Random strings, in which no context tells `I`, `l` and `1` apart. */
const RANDOM_STRING_FIELDS: ExtractedField[] = ['meetingUrl', 'meetingId', 'passcode'];

/** Free text and numbers, in which a misread word still gives a value. */
const VERBATIM_FIELDS: ExtractedField[] = [
  'company',
  'position',
  'startLocal',
  'meetingId',
  'passcode',
  'location',
];

const LETTER = /\p{L}/u;

/** A Chinese character, or a word or number without the punctuation around it. */
const TOKEN = /\p{Script=Han}|[\p{Script=Latin}\d]+/gu;

function splitTokens(text: string): string[] {
  return text.match(TOKEN) ?? [];
}

function getFlagReason(
  result: ExtractionResult,
  field: ExtractedField,
  originalWidth: number,
  uncertainTokens: string[],
): FlagReason | undefined {
  if (originalWidth < MIN_READABLE_IMAGE_WIDTH_PX) {
    return 'narrow_image';
  }
  if (RANDOM_STRING_FIELDS.includes(field) && LETTER.test(String(result[field]))) {
    return 'ocr_token';
  }
  // The link of an unknown platform can be a known one with a misread host.
  if (field === 'platform' && result.platform === 'other') {
    return 'low_confidence';
  }
  const span = result.sourceSpans[field];
  const fieldText = span ? result.sourceText.slice(span.startIndex, span.endIndex) : '';
  const hasUncertainWord = splitTokens(fieldText).some(token => uncertainTokens.includes(token));
  return VERBATIM_FIELDS.includes(field) && hasUncertainWord ? 'low_confidence' : undefined;
}

/** Flags the found fields that OCR may have misread. A flag of the extractor keeps its reason. */
export function flagRecognizedFields(
  result: ExtractionResult,
  { originalWidth, uncertainWords }: Recognition,
): ExtractionResult {
  const uncertainTokens = uncertainWords.flatMap(splitTokens);
  const confidence = { ...result.confidence };
  const flagReasons = { ...result.flagReasons };
  for (const field of EXTRACTED_FIELDS) {
    const reason = getFlagReason(result, field, originalWidth, uncertainTokens);
    if (reason && confidence[field] !== undefined) {
      confidence[field] = Math.min(confidence[field], FLAGGED_CONFIDENCE);
      flagReasons[field] ??= reason;
    }
  }
  return { ...result, confidence, flagReasons };
}
