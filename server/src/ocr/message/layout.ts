import { getQuantiles } from '../getQuantiles';
import { getHeight, type Box } from '../image/geometry';
import type { RecognizedLine } from '../recognition/recognizeLines';

export interface PageMetrics {
  width: number;
  /** Of the line that holds the median character. */
  textHeight: number;
  textContrast: number;
}

export function measurePage(lines: RecognizedLine[], width: number): PageMetrics {
  const lineByCharacter = lines.flatMap(line => Array.from(line.text, () => line));
  const [textHeight] = getQuantiles(lineByCharacter.map(getHeight), [0.5]);
  const contrasts = lineByCharacter.map(line => line.contrast);
  const [textContrast] = getQuantiles(contrasts, [0.5]);
  return { width, textHeight, textContrast };
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

export function isSameRow(first: Box, second: Box): boolean {
  return getCenterY(second) > first.top && getCenterY(second) < first.bottom;
}

export function isLeftAligned(first: Box, second: Box): boolean {
  return Math.abs(first.left - second.left) < Math.max(getHeight(first), getHeight(second));
}
