import { getMedian } from '../getQuantiles';
import { getHeight, type Box } from '../image/geometry';
import type { RecognizedLine } from '../recognition/recognizeLines';

/** Between the lines of one paragraph, in text heights. */
export const MAX_LINE_PITCH = 2.1;

const MIDDLE_GRAY = 128;

/** Apps draw secondary text at least this many levels closer to middle gray than the message. */
const MIN_MUTED_LEVEL_DIFFERENCE = 35;

export interface PageMetrics {
  width: number;
  /** Of the line that holds the median character. */
  textHeight: number;
  textLevel: number;
}

export function measurePage(lines: RecognizedLine[], width: number): PageMetrics {
  const lineByCharacter = lines.flatMap(line => Array.from(line.text, () => line));
  const textHeight = getMedian(lineByCharacter.map(getHeight));
  const textLevel = getMedian(lineByCharacter.map(line => line.textLevel));
  return { width, textHeight, textLevel };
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

export function isMuted(line: RecognizedLine, page: PageMetrics): boolean {
  const difference =
    Math.abs(page.textLevel - MIDDLE_GRAY) - Math.abs(line.textLevel - MIDDLE_GRAY);
  return difference >= MIN_MUTED_LEVEL_DIFFERENCE;
}
