import { EXTRACTED_FIELDS, type ExtractionResult } from '../contract';

const EMPTY_RESULT: ExtractionResult = {
  company: null,
  position: null,
  round: null,
  startLocal: null,
  timeZone: null,
  durationMin: null,
  platform: 'other',
  meetingUrl: null,
  meetingId: null,
  passcode: null,
  location: null,
  alternativeStartsLocal: [],
  messageType: 'invitation',
  confidence: {},
  flagReasons: {},
  sourceText: '',
  sourceSpans: {},
};

/** Each field in `overrides` has a high confidence, unless `overrides.confidence` lowers it. */
export function buildExtractionResult(overrides: Partial<ExtractionResult> = {}): ExtractionResult {
  const confidenceEntries = EXTRACTED_FIELDS.filter(field => overrides[field]).map(field => [
    field,
    0.95,
  ]);

  return {
    ...EMPTY_RESULT,
    ...overrides,
    confidence: { ...Object.fromEntries(confidenceEntries), ...overrides.confidence },
  };
}
