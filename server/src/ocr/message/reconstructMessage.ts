import { findUncertainWords } from '../recognition/reading';
import type { RecognizedLine } from '../recognition/recognizeLines';
import { joinLines } from './joinLines';
import { measurePage } from './layout';
import { removeChrome } from './removeChrome';
import { repairCalendar } from './repairCalendar';
import { repairLinks, repairText } from './repairText';
import { restoreChinesePunctuation } from './restoreChinesePunctuation';

export interface RecognizedMessage {
  text: string;
  uncertainWords: string[];
}

/** Turns the lines of a screenshot into the text that copying the message would give. */
export function reconstructMessage(lines: RecognizedLine[], imageWidth: number): RecognizedMessage {
  const page = measurePage(lines, imageWidth);
  const messageLines = removeChrome(lines, page).map(line => ({
    ...line,
    text: repairLinks(line.text),
  }));
  return {
    text: restoreChinesePunctuation(repairText(repairCalendar(joinLines(messageLines, page)))),
    uncertainWords: messageLines.flatMap(findUncertainWords),
  };
}
