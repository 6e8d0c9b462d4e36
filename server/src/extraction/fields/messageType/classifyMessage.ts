import type { MessageType } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import { getContextWeights } from '../../ranking/contextRules';
import { getLineAt } from '../../segmentation/lines';
import { findMatches, IN_SENTENCE, isFollowedBy, regex } from '../../text/patterns';
import type { Schedule } from '../startTime/extractSchedule';
import * as patterns from './messagePatterns';

interface Classification {
  messageType: MessageType;
  /** The interview is postponed, and its new time is not fixed yet. */
  isTimePending: boolean;
}

const CANCELLATION_IN_SENTENCE = regex`${IN_SENTENCE}{0,160}${patterns.IMPLIED_CANCELLATION}`;

/** Returns the recency of the latest message that states `pattern` as a fact, or `-Infinity`. */
function getStatementRecency({ maskedText, lines }: Invitation, pattern: RegExp): number {
  const recencies = findMatches(pattern, maskedText)
    .filter(
      ({ span }) => getContextWeights(maskedText, span, patterns.HYPOTHETICAL_RULES).length === 0,
    )
    .map(({ span }) => getLineAt(lines, span.startIndex))
    .filter(({ kind }) => kind !== 'footer')
    .map(({ message }) => message.recency);
  return Math.max(...recencies);
}

function getStartRecency({ lines }: Invitation, schedule: Schedule | undefined): number {
  return schedule ? getLineAt(lines, schedule.start.span.startIndex).message.recency : -Infinity;
}

/** A statement applies to the start of an older message, and of its own unless that is a new time. */
function overridesStart(invitation: Invitation, schedule: Schedule | undefined, recency: number) {
  const startRecency = getStartRecency(invitation, schedule);
  return recency > startRecency || (recency === startRecency && schedule?.isRevision === false);
}

function isCancelled(
  invitation: Invitation,
  schedule: Schedule | undefined,
  isRescheduled: boolean,
) {
  const statedRecency = getStatementRecency(invitation, patterns.CANCELLATION);
  const impliedRecency = getStatementRecency(invitation, patterns.IMPLIED_CANCELLATION);
  const isImplied = schedule
    ? impliedRecency > getStartRecency(invitation, schedule) ||
      isFollowedBy(invitation.maskedText, schedule.start.span.endIndex, CANCELLATION_IN_SENTENCE)
    : !isRescheduled;
  return overridesStart(
    invitation,
    schedule,
    Math.max(statedRecency, isImplied ? impliedRecency : -Infinity),
  );
}

export function classifyMessage(invitation: Invitation, schedule?: Schedule): Classification {
  const isRescheduled = [patterns.RESCHEDULING, patterns.IMPLIED_RESCHEDULING].some(pattern =>
    Number.isFinite(getStatementRecency(invitation, pattern)),
  );
  const isChanged =
    isRescheduled || Number.isFinite(getStatementRecency(invitation, patterns.CANCELLATION));
  const pendingRecency = getStatementRecency(invitation, patterns.NEW_TIME_PENDING);
  if (isChanged && overridesStart(invitation, schedule, pendingRecency)) {
    return { messageType: 'reschedule', isTimePending: true };
  }
  if (isCancelled(invitation, schedule, isRescheduled)) {
    return { messageType: 'cancellation', isTimePending: false };
  }
  return { messageType: isChanged ? 'reschedule' : 'invitation', isTimePending: false };
}
