import { MAX_TEXT_LENGTH, type ExtractionResult } from '../../../contract';
import { extractInvitation } from '../extraction';
import { RequestError } from '../RequestError';
import { flagRecognizedFields } from './flagRecognizedFields';
import type { Recognition } from './OcrPool';

export function extractRecognizedInvitation(
  recognition: Recognition,
  referenceTime: string,
): ExtractionResult {
  if (recognition.text === '') {
    throw new RequestError('unreadable_image', 'The image has no readable text');
  }
  const result = extractInvitation(recognition.text.slice(0, MAX_TEXT_LENGTH), referenceTime);
  return flagRecognizedFields(result, recognition);
}
