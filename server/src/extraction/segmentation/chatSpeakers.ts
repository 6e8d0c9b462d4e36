import { isLabel } from '../text/labels';
import { regex } from '../text/patterns';
import { ALL_MASKS } from '../text/spans';
import type { RawLine } from './splitLines';

/** `Cindy: `, `王经理:` */
const SPEAKER_PREFIX = regex`^[^:,.\d${ALL_MASKS}]{1,24}(?=:.)`;
const FAQ_PREFIX = /^[QA问答]$/;
const MIN_TURN_COUNT = 3;
const MIN_TURN_SHARE = 0.4;
const MAX_SPEAKER_COUNT = 3;

export function getSpeaker(lineText: string): string {
  const prefix = SPEAKER_PREFIX.exec(lineText)?.[0] ?? '';
  return isLabel(prefix) || FAQ_PREFIX.test(prefix) ? '' : prefix;
}

/** Finds the names in a `Name: message` transcript. Unlike labels, speakers take turns. */
export function findSpeakers(lines: RawLine[]): Set<string> {
  const turns = lines.map(line => getSpeaker(line.text)).filter(Boolean);
  const speakers = new Set(turns);
  const isTranscript =
    turns.length >= Math.max(MIN_TURN_COUNT, lines.length * MIN_TURN_SHARE) &&
    speakers.size < turns.length &&
    speakers.size <= MAX_SPEAKER_COUNT;
  return isTranscript ? speakers : new Set();
}
