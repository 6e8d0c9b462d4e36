import type { MessageType, SourceSpan } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import { getContextWeights } from '../../ranking/contextRules';
import { getLineAt, getRecencyAt } from '../../segmentation/lines';
import { findMatchesOfEach } from '../../text/patterns';
import { areInOneSentence } from '../../text/spans';
import type { Schedule } from '../startTime/extractSchedule';
import { HYPOTHETICAL_RULES } from './hypotheticalRules';
import * as patterns from './messagePatterns';

interface Classification {
  messageType: MessageType;
  /** The interview is postponed, and its new time is not fixed yet. */
  isTimePending: boolean;
}

/** Finds the matches that the text states as facts. */
function findStatements(
  { maskedText, lines }: Invitation,
  patternByName: Record<string, RegExp>,
): SourceSpan[] {
  return findMatchesOfEach(patternByName, maskedText)
    .map(({ span }) => span)
    .filter(
      span =>
        getLineAt(lines, span.startIndex).kind !== 'footer' &&
        getContextWeights(maskedText, span, HYPOTHETICAL_RULES).length === 0,
    );
}

/** The subject above a text's first timestamp is as recent as anything under it. */
function getRecencyOverStart({ lines }: Invitation, span: SourceSpan, schedule: Schedule): number {
  const { kind, message } = getLineAt(lines, span.startIndex);
  const difference = message.recency - getRecencyAt(lines, schedule.start.span);
  return kind === 'subject' && message.recency === 0 ? Math.max(0, difference) : difference;
}

export function classifyMessage(invitation: Invitation, schedule?: Schedule): Classification {
  const cancellations = findStatements(invitation, patterns.CANCELLATION_PATTERNS);
  const isRescheduled = findStatements(invitation, patterns.RESCHEDULING_PATTERNS).length > 0;
  const isChanged = isRescheduled || cancellations.length > 0;

  /** A statement applies to the start of an older message, and of its own unless that is a new time. */
  const overridesStart = (span: SourceSpan) =>
    !schedule || getRecencyOverStart(invitation, span, schedule) >= (schedule.isRevision ? 1 : 0);

  /** A vacancy that is closed elsewhere in the same message may be another vacancy. */
  const concernsStart = (span: SourceSpan) =>
    schedule
      ? getRecencyOverStart(invitation, span, schedule) > 0 ||
        areInOneSentence(invitation.maskedText, span, schedule.start.span)
      : !isRescheduled;

  if (
    isChanged &&
    findStatements(invitation, patterns.NEW_TIME_PENDING_PATTERNS).some(overridesStart)
  ) {
    return { messageType: 'reschedule', isTimePending: true };
  }
  const impliedCancellations = findStatements(invitation, patterns.IMPLIED_CANCELLATION_PATTERNS);
  if ([...cancellations, ...impliedCancellations.filter(concernsStart)].some(overridesStart)) {
    return { messageType: 'cancellation', isTimePending: false };
  }
  return { messageType: isChanged ? 'reschedule' : 'invitation', isTimePending: false };
}
