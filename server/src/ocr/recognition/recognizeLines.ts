import { cropText } from '../image/cropText';
import { eraseUnderline } from '../image/eraseUnderline';
import { MIN_CONTRAST } from '../image/findComponents';
import { findTextBoxes } from '../image/findTextBoxes';
import type { Box, GrayImage } from '../image/geometry';
import type { Language, LineReader } from './createLineReader';
import type { Reading } from './reading';
import { readLine } from './readLine';
import { selectPartition, type Partition } from './selectPartition';

/** An image with more boxes is a texture, or too long to read before the deadline. */
const MAX_LINE_COUNT = 250;

/** A line is expected to be Chinese when one of this many lines before it is. */
const SCRIPT_CONTEXT_LINE_COUNT = 3;

/** One character is not enough, because icons are read as one. */
const CHINESE_WORD = /\p{Script=Han}{2}/u;

export interface RecognizedLine extends Box, Reading {
  /** The gray level of the text, from 0 to 255. */
  textLevel: number;
}

export interface RecognitionTask {
  image: GrayImage;
  chineseModel: Exclude<Language, 'eng'>;
  partition: Partition;
}

export async function recognizeLines(
  readerByLanguage: Record<Language, LineReader>,
  { image, chineseModel, partition }: RecognitionTask,
): Promise<RecognizedLine[]> {
  const boxes = findTextBoxes(image);
  if (boxes.length > MAX_LINE_COUNT) {
    return [];
  }
  const readers = { english: readerByLanguage.eng, chinese: readerByLanguage[chineseModel] };
  const lines: RecognizedLine[] = [];
  for (const box of selectPartition(boxes, partition)) {
    const { lineImage, textLevel, backgroundLevel } = cropText(image, box);
    if (Math.abs(textLevel - backgroundLevel) >= MIN_CONTRAST) {
      const isChineseExpected = lines
        .slice(-SCRIPT_CONTEXT_LINE_COUNT)
        .some(line => CHINESE_WORD.test(line.text));
      const reading = await readLine(readers, eraseUnderline(lineImage), isChineseExpected);
      lines.push({ ...box, ...reading, textLevel });
    }
  }
  return lines;
}
