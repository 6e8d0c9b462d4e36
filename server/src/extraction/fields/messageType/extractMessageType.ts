import type { MessageType } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import { getContextWeights } from '../../ranking/contextRules';
import { getLineAt } from '../../segmentation/lines';
import { findMatches, IN_SENTENCE, isFollowedBy, isPrecededBy, regex } from '../../text/patterns';
import type { Schedule } from '../startTime/extractSchedule';
import * as patterns from './messagePatterns';

const CANCELLATION_BEFORE = regex`${patterns.CANCELLATION}${IN_SENTENCE}{0,160}`;
const CANCELLATION_AFTER = regex`${IN_SENTENCE}{0,160}(?:${patterns.CANCELLATION}|${patterns.IMPLIED_CANCELLATION})`;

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

export function extractMessageType(invitation: Invitation, schedule?: Schedule): MessageType {
  const { maskedText, lines } = invitation;
  const cancellationRecency = getStatementRecency(invitation, patterns.CANCELLATION);
  const impliedRecency = getStatementRecency(invitation, patterns.IMPLIED_CANCELLATION);
  const reschedulingRecency = Math.max(
    getStatementRecency(invitation, patterns.RESCHEDULING),
    getStatementRecency(invitation, patterns.IMPLIED_RESCHEDULING),
  );
  const isRescheduled = Number.isFinite(reschedulingRecency);
  const isCancelled = Number.isFinite(cancellationRecency);

  if (!schedule) {
    if (isCancelled || (Number.isFinite(impliedRecency) && !isRescheduled)) {
      return 'cancellation';
    }
    return isRescheduled ? 'reschedule' : 'invitation';
  }

  const { span } = schedule.start;
  const startRecency = getLineAt(lines, span.startIndex).message.recency;
  const isStartCancelled =
    isPrecededBy(maskedText, span.startIndex, CANCELLATION_BEFORE) ||
    isFollowedBy(maskedText, span.endIndex, CANCELLATION_AFTER);
  const latestRecency = Math.max(
    cancellationRecency,
    isStartCancelled ? impliedRecency : -Infinity,
  );
  if (latestRecency > startRecency || (latestRecency === startRecency && !schedule.isRevision)) {
    return 'cancellation';
  }
  return isRescheduled || isCancelled ? 'reschedule' : 'invitation';
}
