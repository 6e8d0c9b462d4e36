import { correctReading } from '../glyphs/correctReading';
import type { GlyphIndex } from '../glyphs/GlyphIndex';
import { cropText } from '../image/cropText';
import { eraseUnderline } from '../image/eraseUnderline';
import { MIN_CONTRAST } from '../image/findComponents';
import { findTextBoxes } from '../image/findTextBoxes';
import type { Box, GrayImage } from '../image/geometry';
import type { Reading } from './reading';
import { readLine, type LineReaders } from './readLine';
import { selectPartition, type Partition } from './selectPartition';

/** An image with more boxes is a texture, or too long to read before the deadline. */
const MAX_LINE_COUNT = 250;

export interface RecognizedLine extends Box, Reading {
  /** The gray level of the text, from 0 to 255. */
  textLevel: number;
}

export interface RecognitionTask {
  image: GrayImage;
  partition: Partition;
}

export async function recognizeLines(
  readers: LineReaders,
  glyphIndex: GlyphIndex,
  { image, partition }: RecognitionTask,
): Promise<RecognizedLine[]> {
  const boxes = findTextBoxes(image);
  if (boxes.length > MAX_LINE_COUNT) {
    return [];
  }
  const lines: RecognizedLine[] = [];
  for (const box of selectPartition(boxes, partition)) {
    const { lineImage, textLevel, backgroundLevel } = cropText(image, box);
    if (Math.abs(textLevel - backgroundLevel) >= MIN_CONTRAST) {
      const cleanImage = eraseUnderline(lineImage);
      const reading = await readLine(readers, cleanImage);
      lines.push({ ...box, ...correctReading(reading, cleanImage, glyphIndex), textLevel });
    }
  }
  return lines;
}
