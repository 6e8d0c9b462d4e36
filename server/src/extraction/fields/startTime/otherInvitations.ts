import type { Line } from '../../segmentation/lines';
import type { ScoredSlot } from './scoreSlot';

/**
 * Returns the lines of each message that gives another start than `start`. Messages pasted without
 * timestamps read as one, so in the message of `start` each line is judged by itself.
 */
export function findOtherInvitationLines(
  lines: Line[],
  start: ScoredSlot,
  slots: ScoredSlot[],
): Line[] {
  const possibleStarts = slots.filter(slot => !slot.isDistractor || slot.value === start.value);
  return lines.filter(line => {
    const ownStarts = possibleStarts.filter(slot =>
      line.message === start.line.message ? slot.line === line : slot.line.message === line.message,
    );
    return ownStarts.length > 0 && ownStarts.every(({ value }) => value !== start.value);
  });
}
