import { getAddress } from '../../domain/address';
import type { Interview } from '../../domain/interview';
import { getInterviewStatus } from '../../domain/status';

export type DetailActionName = 'openLink' | 'openMap' | 'addNextRound' | 'markOutcome';

/** The user's most likely next step, which Detail pins to the bottom. */
export function getMainActionName(interview: Interview, nowMs: number): DetailActionName | null {
  const { outcome, meetingUrl } = interview;
  if (outcome === 'passed') {
    return 'addNextRound';
  }
  if (getInterviewStatus(interview, nowMs) === 'past') {
    return outcome === 'pending' ? 'markOutcome' : null;
  }
  if (getAddress(interview)) {
    return 'openMap';
  }
  return meetingUrl ? 'openLink' : null;
}
