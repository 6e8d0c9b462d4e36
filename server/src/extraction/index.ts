import type { ExtractionResult } from '../../../contract';
import { createResult, type FieldWinners } from './createResult';
import { extractCompany } from './fields/company/extractCompany';
import { extractDuration } from './fields/duration/extractDuration';
import { extractLocation } from './fields/location/extractLocation';
import { extractMeetingId } from './fields/meetingId/extractMeetingId';
import { extractMeetingUrl } from './fields/meetingUrl/extractMeetingUrl';
import { classifyMessage } from './fields/messageType/classifyMessage';
import { isAboutInterview } from './fields/messageType/isAboutInterview';
import { extractPasscode } from './fields/passcode/extractPasscode';
import { extractPlatform, isOnline } from './fields/platform/extractPlatform';
import { extractPosition } from './fields/position/extractPosition';
import {
  extractInheritedRound,
  extractRound,
  findRoundMentions,
} from './fields/round/extractRound';
import {
  extractCancelledSchedule,
  extractSchedule,
  type Schedule,
} from './fields/startTime/extractSchedule';
import { extractTimeZone } from './fields/timeZone/extractTimeZone';
import { parseInvitation, removeLines, type Invitation } from './invitation';
import { findPhrases } from './phrases/findPhrases';
import type { Candidate } from './ranking/rankCandidates';
import { getLineAt } from './segmentation/lines';

function extractNameFields(invitation: Invitation): FieldWinners {
  const phraseIndex = findPhrases(invitation.maskedText, findRoundMentions(invitation));
  const company = extractCompany(invitation, phraseIndex);
  return { company, position: extractPosition(invitation, phraseIndex, company) };
}

function extractVenueFields(invitation: Invitation, start: Candidate | undefined): FieldWinners {
  const meetingUrl = extractMeetingUrl(invitation);
  const meetingId = extractMeetingId(invitation, meetingUrl);
  const location = extractLocation(invitation);
  const platform = extractPlatform(invitation, { meetingUrl, meetingId, location, start });
  if (isOnline(platform?.value)) {
    return { platform, meetingUrl, meetingId, passcode: extractPasscode(invitation, meetingUrl) };
  }
  return platform?.value === 'onsite' ? { platform, location } : { platform };
}

/**
 * A message with its own start and its own way to attend replaces the other invitations
 * of its thread. One that only moves the time still needs their link.
 */
function isolateCurrentInvitation(thread: Invitation, schedule: Schedule | undefined): Invitation {
  if (!schedule || schedule.otherInvitationLines.length === 0) {
    return thread;
  }
  const getMessage = ({ span }: Candidate) => getLineAt(thread.lines, span.startIndex).message;
  const invitation = removeLines(thread, schedule.otherInvitationLines);
  const { meetingUrl, meetingId, location } = extractVenueFields(invitation, schedule.start);
  const venue = meetingUrl ?? meetingId ?? location;
  return venue && getMessage(venue) === getMessage(schedule.start) ? invitation : thread;
}

/**
 * Extracts the interview details of pasted or recognized `text`. `referenceTime` is ISO 8601 with
 * the user's UTC offset; it anchors relative dates and dates without a year.
 */
export function extractInvitation(text: string, referenceTime: string): ExtractionResult {
  const invitation = parseInvitation(text, referenceTime);
  const { sourceText } = invitation;
  const nameFields = extractNameFields(invitation);
  const statedSchedule = extractSchedule(invitation);
  const { messageType, isTimePending } = classifyMessage(invitation, statedSchedule);
  if (messageType === 'invitation' && !isAboutInterview(invitation, statedSchedule?.start)) {
    return createResult(
      { ...nameFields, round: extractRound(invitation) },
      { sourceText, messageType, alternativeStartsLocal: [] },
    );
  }

  const currentSchedule = isTimePending ? undefined : statedSchedule;
  const schedule =
    messageType === 'cancellation' ? extractCancelledSchedule(invitation) : currentSchedule;
  const currentInvitation = isolateCurrentInvitation(invitation, schedule);
  const round =
    extractRound(currentInvitation, schedule?.start) ?? extractInheritedRound(invitation);
  return createResult(
    {
      ...nameFields,
      ...extractVenueFields(currentInvitation, schedule?.start),
      round,
      startLocal: schedule?.start,
      timeZone: schedule && extractTimeZone(invitation, schedule.start),
      durationMin:
        extractDuration(currentInvitation, schedule?.duration) ?? extractDuration(invitation),
    },
    { sourceText, messageType, alternativeStartsLocal: schedule?.alternativeStarts ?? [] },
  );
}
