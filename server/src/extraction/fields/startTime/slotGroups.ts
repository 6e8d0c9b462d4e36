import type { Invitation } from '../../invitation';
import { WEIGHT } from '../../ranking/contextRules';
import type { Candidate } from '../../ranking/rankCandidates';
import {
  HAN,
  IN_SENTENCE,
  isFollowedBy,
  isPrecededBy,
  matchesEntirely,
  regex,
} from '../../text/patterns';
import { joinSpans, sliceBetween, TIME_MASKS } from '../../text/spans';
import { containsReply } from './containsReply';
import type { ScoredSlot } from './scoreSlot';
import { CHOICE_TERMS } from './startTerms';

/** The first slot of a list of offered times, of an agenda, or of a start with its end. */
export interface SlotGroup extends ScoredSlot {
  alternativeStarts: string[];
  duration?: Candidate<number>;
}

/** `‹10am›, ‹11am›`; `‹10am›, or failing that ‹4pm›`; `‹周三三点›、‹周四十点›` */
const INLINE_LIST_GAP = regex`
  (?:[ ,;、/()·${TIME_MASKS}]|\b(?:and|[a-d1-5])\b[.):]?|[和及]){0,60}
  |${IN_SENTENCE}{0,40}[.?;]? ?(?:\b(?:or|alternatively|otherwise)\b|或|还是)${IN_SENTENCE}{0,30}`;

/** From one item of a list to the next, with at most three short lines of detail between them. */
const LINE_LIST_GAP = regex`.{0,120}\n(?:.{0,100}\n){0,3}.{0,28}`;

/** `End: ‹3:30 PM›` */
const END_LABEL = regex`
  (?:\b(?:ends?|finish(?:es)?|end time|to|until)|结束(?:时间)?(?:\(.{1,12}\))?|[-~至到])
  (?: at)?[:\s]{0,4}`;

/** What differs between `Option 1: ` and `or option B) ` */
const ITEM_NUMBERING = new RegExp(`\\b(?:[a-z]|or)\\b|[一二三四五或]|[^a-z${HAN}]`, 'gi');

/** `⏎The second one please`, `⏎选后面那个` */
const SECOND_SLOT_CHOSEN = regex`
  .{0,80}\n(?:.{0,60}\n){0,2}.{0,40}
  (?:the (?:second (?:one|slot|option)|latter)|后面那个|第二个)(?!.*[?吗])`;

const CHOICE = regex`${CHOICE_TERMS}`;
const MAX_AGENDA_BREAK_MIN = 90;

/** A request to choose stands at most this many characters from its list. */
const CHOICE_SCOPE_LENGTH = 150;

function getEndMinute({ clockTime }: ScoredSlot): number {
  return clockTime.minuteOfDay + (clockTime.durationMin ?? 0);
}

function getItemLabel(maskedText: string, { line, span }: ScoredSlot): string {
  return maskedText.slice(line.span.startIndex, span.startIndex).replace(ITEM_NUMBERING, '');
}

function isEndTime(maskedText: string, { span }: ScoredSlot): boolean {
  return isPrecededBy(maskedText, span.startIndex, END_LABEL);
}

/** The items of a list have the same words before their times, or none. */
function isNextItem(maskedText: string, previousSlot: ScoredSlot, slot: ScoredSlot): boolean {
  const label = getItemLabel(maskedText, slot);
  return (
    ['', getItemLabel(maskedText, previousSlot)].includes(label) || isEndTime(maskedText, slot)
  );
}

function continuesList(maskedText: string, previousSlot: ScoredSlot, slot: ScoredSlot): boolean {
  const gap = sliceBetween(maskedText, previousSlot.span, slot.span);
  return (
    slot.line.message === previousSlot.line.message &&
    slot.line.kind === previousSlot.line.kind &&
    !slot.isRevision &&
    !containsReply(gap) &&
    (slot.line === previousSlot.line
      ? matchesEntirely(gap, INLINE_LIST_GAP)
      : matchesEntirely(gap, LINE_LIST_GAP) && isNextItem(maskedText, previousSlot, slot))
  );
}

function isAgenda(maskedText: string, slots: ScoredSlot[], isChoice: boolean): boolean {
  return slots.slice(1).every((slot, previousIndex) => {
    const previousSlot = slots[previousIndex];
    const breakMin = slot.clockTime.minuteOfDay - getEndMinute(previousSlot);
    const isEnd = isEndTime(maskedText, slot) && slots.length === 2;
    const isNextSession =
      !isChoice && slot.line !== previousSlot.line && breakMin <= MAX_AGENDA_BREAK_MIN;
    return slot.epochDay === previousSlot.epochDay && ((isEnd && !isChoice) || isNextSession);
  });
}

function createGroup(maskedText: string, slots: ScoredSlot[]): SlotGroup {
  const [firstSlot] = slots;
  const lastSlot = slots[slots.length - 1];
  if (slots.length === 2 && isFollowedBy(maskedText, lastSlot.span.endIndex, SECOND_SLOT_CHOSEN)) {
    return createGroup(maskedText, [lastSlot]);
  }
  const surroundingText = maskedText.slice(
    Math.max(0, firstSlot.span.startIndex - CHOICE_SCOPE_LENGTH),
    lastSlot.span.endIndex + CHOICE_SCOPE_LENGTH,
  );
  const isOneEvent = isAgenda(maskedText, slots, CHOICE.test(surroundingText));
  const endSlot = isOneEvent ? lastSlot : firstSlot;
  const durationMin = getEndMinute(endSlot) - firstSlot.clockTime.minuteOfDay;
  const durationSpan = joinSpans(firstSlot.clockTime.span, endSlot.clockTime.span);
  return {
    ...firstSlot,
    score: Math.max(...slots.map(({ score }) => score)),
    alternativeStarts: isOneEvent ? [] : [...new Set(slots.map(({ value }) => value))].slice(1),
    duration:
      durationMin > 0
        ? { value: durationMin, span: durationSpan, score: WEIGHT.certain }
        : undefined,
  };
}

/** Groups the slots that are listed together. A distractor stays a group of its own. */
export function groupSlots({ maskedText }: Invitation, slots: ScoredSlot[]): SlotGroup[] {
  const lists: ScoredSlot[][] = [];
  let openList: ScoredSlot[] = [];
  for (const slot of slots) {
    const previousSlot = openList.at(-1);
    const lastSlot = lists.at(-1)?.at(-1);
    // The label of "Hours: Sat 12:00, Sun 10:00" rules out the second time as well.
    const continuesDistractor =
      lastSlot?.isDistractor &&
      lastSlot.line === slot.line &&
      previousSlot?.line !== slot.line &&
      continuesList(maskedText, lastSlot, slot);
    if (slot.isDistractor || slot.epochDay < slot.line.message.sentDay) {
      lists.push([slot]);
    } else if (continuesDistractor) {
      lists.push([{ ...slot, score: lastSlot.score, isDistractor: true }]);
    } else if (previousSlot && continuesList(maskedText, previousSlot, slot)) {
      openList.push(slot);
    } else {
      openList = [slot];
      lists.push(openList);
    }
  }
  return lists.map(list => createGroup(maskedText, list));
}
