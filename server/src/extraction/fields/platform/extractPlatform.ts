import { FLAG_CONFIDENCE_THRESHOLD, type MeetingPlatform } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import { combineWeights, getContextWeights, WEIGHT } from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import { flagCandidate, rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { getLineAt, getRecencyAt } from '../../segmentation/lines';
import { parseEpochDay } from '../../temporal/epochDays';
import { findMatches } from '../../text/patterns';
import { areInOneSentence } from '../../text/spans';
import { resolveContentDates } from '../startTime/contentDates';
import { parseMeetingLink } from './meetingLinks';
import * as rules from './platformRules';
import {
  OFFLINE_SOURCES,
  PHONE_CALL_SOURCE,
  SERVICE_SOURCES,
  UNNAMED_VIDEO_SOURCE,
  type PlatformSource,
} from './platformSources';

type PlatformCandidate = Candidate<MeetingPlatform>;

interface PlatformEvidence {
  meetingUrl?: Candidate;
  meetingId?: Candidate;
  location?: Candidate;
  start?: Candidate;
}

function findMentions(invitation: Invitation, source: PlatformSource): PlatformCandidate[] {
  const { maskedText, lines } = invitation;
  return findMatches(source.pattern, maskedText).map(({ span }) => ({
    value: source.platform,
    span,
    score: combineWeights([
      source.weight,
      ...getContextWeights(maskedText, span, rules.PLATFORM_RULES),
      ...getContextWeights(maskedText, span, rules.SERVICE_NAME_RULES),
      getLineAt(lines, span.startIndex).kind === 'footer' && WEIGHT.unlikely,
    ]),
  }));
}

/**
 * Drops the calls that their sentence puts on another day: a recruiter's briefing or follow-up.
 * In a chat such a call is more often the first proposal for the interview itself.
 */
function findPhoneCalls(invitation: Invitation, start: Candidate | undefined): PlatformCandidate[] {
  const { maskedText, lines } = invitation;
  const dates = resolveContentDates(invitation);
  return findMentions(invitation, PHONE_CALL_SOURCE).filter(({ span }) => {
    const days = dates
      .filter(date => areInOneSentence(maskedText, date.span, span))
      .map(({ epochDay }) => epochDay);
    const recency = getRecencyAt(lines, span);
    const isEarlierChatMessage = recency > 0 && start && recency < getRecencyAt(lines, start.span);
    return (
      !start ||
      isEarlierChatMessage ||
      days.length === 0 ||
      days.includes(parseEpochDay(start.value))
    );
  });
}

export function isOnline(platform: MeetingPlatform | undefined): boolean {
  return platform !== 'phone' && platform !== 'onsite';
}

export function extractPlatform(
  invitation: Invitation,
  { meetingUrl, meetingId, location, start }: PlatformEvidence,
): PlatformCandidate | undefined {
  const { lines } = invitation;
  const serviceMentions = SERVICE_SOURCES.flatMap(source => findMentions(invitation, source));
  const linkPlatform = meetingUrl && parseMeetingLink(meetingUrl.value)?.service.platform;
  const isServiceNamed =
    linkPlatform !== undefined || serviceMentions.some(({ score }) => score >= WEIGHT.medium);
  const mentions: PlatformCandidate[] = [
    ...serviceMentions,
    ...(isServiceNamed ? [] : findMentions(invitation, UNNAMED_VIDEO_SOURCE)),
    ...(location ? [{ ...location, value: 'onsite' as const }] : []),
    ...OFFLINE_SOURCES.flatMap(source => findMentions(invitation, source)),
    ...findPhoneCalls(invitation, start),
  ];

  // Details for joining outweigh the rest of their message, and hints anywhere.
  const joinDetail = meetingUrl ?? meetingId;
  const joinMessage = joinDetail && getLineAt(lines, joinDetail.span.startIndex).message;
  const candidates = mentions.map(mention => {
    const isContradicted =
      Number(joinDetail?.score) >= WEIGHT.medium &&
      (getLineAt(lines, mention.span.startIndex).message === joinMessage ||
        mention.score < FLAG_CONFIDENCE_THRESHOLD) &&
      (linkPlatform ? mention.value !== linkPlatform : isServiceNamed && !isOnline(mention.value));
    return {
      ...mention,
      score: combineWeights([mention.score, isContradicted && WEIGHT.unlikely]),
    };
  });
  if (meetingUrl && (linkPlatform || !isServiceNamed)) {
    const score = linkPlatform ? WEIGHT.certain : meetingUrl.score;
    candidates.push({ value: linkPlatform ?? 'other', span: meetingUrl.span, score });
  }
  const winner = rankCandidates(preferRecent(candidates, lines));
  return (
    winner &&
    flagCandidate(winner, joinDetail && !isOnline(winner.value) ? 'multiple_candidates' : undefined)
  );
}
