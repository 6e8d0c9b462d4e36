import type { RecognizedLine } from '../recognition/recognizeLines';
import { joinLines } from './joinLines';
import { measurePage } from './layout';
import { removeChrome } from './removeChrome';
import { repairText } from './repairText';

/** Turns the lines of a screenshot into the text that copying the message would give. */
export function reconstructMessage(lines: RecognizedLine[], imageWidth: number): string {
  const page = measurePage(lines, imageWidth);
  return repairText(joinLines(removeChrome(lines, page), page));
}
