import type { MeetingPlatform } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import { combineWeights, getContextWeights, WEIGHT } from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import { rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { getLineAt } from '../../segmentation/lines';
import { findMatches, regex } from '../../text/patterns';
import { parseMeetingLink } from './meetingLinks';
import * as rules from './platformRules';
import { MEETING_SERVICES } from './platforms';

type PlatformCandidate = Candidate<MeetingPlatform>;

interface PlatformSource {
  platform: MeetingPlatform;
  pattern: RegExp;
  weight: number;
}

interface PlatformEvidence {
  meetingUrl?: Candidate;
  meetingId?: Candidate;
  location?: Candidate;
}

const SERVICE_SOURCES: PlatformSource[] = [
  ...MEETING_SERVICES.map(({ platform, names }) => ({
    platform,
    pattern: regex`${names}`,
    weight: platform === 'other' ? WEIGHT.good : WEIGHT.strong,
  })),
  { platform: 'google_meet', pattern: rules.SHORT_GOOGLE_MEET_NAME, weight: WEIGHT.good },
];

const OFFLINE_SOURCES: PlatformSource[] = [
  { platform: 'phone', pattern: rules.PHONE_INTERVIEW, weight: WEIGHT.good },
  { platform: 'phone', pattern: rules.PHONE_CALL, weight: WEIGHT.medium },
  { platform: 'onsite', pattern: rules.ONSITE_INTERVIEW, weight: WEIGHT.good },
  { platform: 'onsite', pattern: rules.VISIT, weight: WEIGHT.weak },
];

const UNNAMED_VIDEO_SOURCE: PlatformSource = {
  platform: 'other',
  pattern: rules.VIDEO_INTERVIEW,
  weight: WEIGHT.good,
};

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

export function isOnline(platform: MeetingPlatform | undefined): boolean {
  return platform !== 'phone' && platform !== 'onsite';
}

export function extractPlatform(
  invitation: Invitation,
  { meetingUrl, meetingId, location }: PlatformEvidence,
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
  ];

  // Details for joining outweigh what the same message says about other platforms.
  const joinDetail = meetingUrl ?? meetingId;
  const joinMessage = joinDetail && getLineAt(lines, joinDetail.span.startIndex).message;
  const candidates = mentions.map(mention => {
    const isContradicted =
      Number(joinDetail?.score) >= WEIGHT.medium &&
      getLineAt(lines, mention.span.startIndex).message === joinMessage &&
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
  return rankCandidates(preferRecent(candidates, lines));
}
