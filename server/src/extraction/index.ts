import type { ExtractionResult, SourceSpan } from '../../../contract';
import { createResult, type FieldWinners } from './createResult';
import { extractCompany } from './fields/company/extractCompany';
import { extractDuration } from './fields/duration/extractDuration';
import { extractLocation } from './fields/location/extractLocation';
import { findAddressSpans } from './fields/location/findAddressSpans';
import { extractMeetingId } from './fields/meetingId/extractMeetingId';
import { extractMeetingUrl } from './fields/meetingUrl/extractMeetingUrl';
import { classifyMessage } from './fields/messageType/classifyMessage';
import { isAboutInterview } from './fields/messageType/isAboutInterview';
import { extractPasscode } from './fields/passcode/extractPasscode';
import { extractPlatform, isOnline } from './fields/platform/extractPlatform';
import { extractPosition } from './fields/position/extractPosition';
import { extractRound, findRoundMentions } from './fields/round/extractRound';
import { extractCancelledSchedule, extractSchedule } from './fields/startTime/extractSchedule';
import { extractTimeZone } from './fields/timeZone/extractTimeZone';
import { parseInvitation, type Invitation } from './invitation';
import { findPhrases } from './phrases/findPhrases';
import type { Candidate } from './ranking/rankCandidates';

function extractJobFields(invitation: Invitation, addressSpans: SourceSpan[]): FieldWinners {
  const roundMentions = findRoundMentions(invitation);
  const phraseIndex = findPhrases(invitation.maskedText, roundMentions);
  const company = extractCompany(invitation, phraseIndex, addressSpans);
  return {
    company,
    position: extractPosition(invitation, phraseIndex, company),
    round: extractRound(invitation, roundMentions),
  };
}

function extractVenueFields(
  invitation: Invitation,
  addressSpans: SourceSpan[],
  start: Candidate | undefined,
): FieldWinners {
  const meetingUrl = extractMeetingUrl(invitation);
  const meetingId = extractMeetingId(invitation, meetingUrl);
  const location = extractLocation(invitation, addressSpans);
  const platform = extractPlatform(invitation, { meetingUrl, meetingId, location, start });
  if (isOnline(platform?.value)) {
    return { platform, meetingUrl, meetingId, passcode: extractPasscode(invitation, meetingUrl) };
  }
  return platform?.value === 'onsite' ? { platform, location } : { platform };
}

/**
 * Extracts the interview details of pasted or recognized `text`. `referenceTime` is ISO 8601 with
 * the user's UTC offset; it anchors relative dates and dates without a year.
 */
export function extractInvitation(text: string, referenceTime: string): ExtractionResult {
  const invitation = parseInvitation(text, referenceTime);
  const { sourceText } = invitation;
  const addressSpans = findAddressSpans(invitation);
  const jobFields = extractJobFields(invitation, addressSpans);
  const statedSchedule = extractSchedule(invitation);
  const { messageType, isTimePending } = classifyMessage(invitation, statedSchedule);
  if (messageType === 'invitation' && !isAboutInterview(invitation, statedSchedule?.start)) {
    return createResult(jobFields, { sourceText, messageType, alternativeStartsLocal: [] });
  }

  const currentSchedule = isTimePending ? undefined : statedSchedule;
  const schedule =
    messageType === 'cancellation' ? extractCancelledSchedule(invitation) : currentSchedule;
  const venueFields = extractVenueFields(invitation, addressSpans, schedule?.start);
  const timeFields = {
    startLocal: schedule?.start,
    timeZone: schedule && extractTimeZone(invitation, schedule.start),
    durationMin: extractDuration(invitation, schedule?.duration),
  };
  return createResult(
    { ...jobFields, ...venueFields, ...timeFields },
    { sourceText, messageType, alternativeStartsLocal: schedule?.alternativeStarts ?? [] },
  );
}
