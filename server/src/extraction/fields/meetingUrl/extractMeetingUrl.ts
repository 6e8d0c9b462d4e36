import { MAX_MEETING_URL_LENGTH } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import {
  combineWeights,
  getContextWeights,
  WEIGHT,
  type ContextRules,
} from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import { rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import type { Link } from '../../text/findLinks';
import { HAN, IN_CLAUSE, regex } from '../../text/patterns';
import { LINK_MASK } from '../../text/spans';
import { isHostedBy, parseMeetingLink } from '../platform/meetingLinks';
import { INTERVIEW_TOOL_HOSTS, SERVICE_HOSTS, SERVICE_NAMES } from '../platform/platforms';
import { JOIN_TERMS, OBSOLETE_TERMS, OTHER_PURPOSE_TERMS } from './linkTerms';

/** The words between a description and its link, which may start the next line. */
const LINK_GAP = regex`[^.!。\n${LINK_MASK}]{0,40}\n{0,2}[ <]{0,4}`;

/** `https://video.acme.com/room/7` */
const ROOM_LIKE_URL =
  /\/\/(?:meet|meeting|video|vc|live|interview)\.|\/(?:j|join|rooms?|meet|live)\//i;

/** `https://calendly.com/dana/30min`, `https://acme.com/confirm?id=1`, and the look-alike `zoom.us.acme.com` */
const OTHER_PURPOSE_URL = regex`
  ${OTHER_PURPOSE_TERMS}|calendly|aka\.ms|tel\.meet|scheduling|booking|${SERVICE_HOSTS}\.`;

/** For a link that belongs to no known meeting service. */
const UNKNOWN_LINK_RULES: ContextRules = {
  /** `面试链接:‹…›` */
  afterJoinTerm: { before: regex`${JOIN_TERMS}${LINK_GAP}`, weight: WEIGHT.strong },
  /** `Zoom: ‹https://bit.ly/x›` */
  afterServiceName: {
    before: regex`${SERVICE_NAMES}[^,.!。\n]{0,16}\n?`,
    weight: WEIGHT.weak,
  },
  /** `Link: ‹…›` */
  afterGenericLabel: {
    before: regex`(?:\b(?:link|where|location)|链接|连结)\]?:?\s{0,2}`,
    weight: WEIGHT.weak,
  },
  /** `Open ‹…› to join`, `点击‹…›进入面试间` */
  beforeJoinTerm: {
    after: regex`>? ?(?:to (?:join|enter)|进入|加入|入会|参加面试)`,
    weight: WEIGHT.strong,
  },
  /** `登录‹…›预约场次` */
  beforeOtherPurpose: {
    after: regex`>? ?(?:to |[${HAN}]{0,3})${OTHER_PURPOSE_TERMS}`,
    weight: WEIGHT.doubtful,
  },
  /** `Download the app: ‹…›` */
  afterOtherPurpose: {
    before: regex`${OTHER_PURPOSE_TERMS}(?:(?!${JOIN_TERMS})[^.!。\n${LINK_MASK}]){0,40}(?::\n)?`,
    weight: WEIGHT.improbable,
  },
};

/** Shared with the meeting ID and the passcode, which a message replaces in the same words. */
export const REPLACEMENT_RULES: ContextRules = {
  /** `Old link: ‹…›` */
  obsolete: {
    before: regex`${OBSOLETE_TERMS}(?:(?!\b(?:use|new)\b|新|改)[^.!。,;\n${LINK_MASK}]){0,30}`,
    weight: WEIGHT.unlikely,
  },
  /** `‹…›作废` */
  withdrawn: {
    after: regex`[ )>]{0,2}(?:已经?)?(?:作废|失效|不用|取消)|${IN_CLAUSE}{0,8}no longer`,
    weight: WEIGHT.improbable,
  },
};

function scoreLink({ maskedText }: Invitation, { url, span }: Link): number {
  const meetingLink = parseMeetingLink(url);
  const renameContextWeights = getContextWeights(maskedText, span, REPLACEMENT_RULES);
  if (meetingLink) {
    // Of two links to one meeting, the one with a query carries the passcode.
    const weights = [WEIGHT.certain, url.includes('?') && WEIGHT.slight, ...renameContextWeights];
    return meetingLink.isJoinLink ? combineWeights(weights) : 0;
  }
  return combineWeights([
    isHostedBy(url, INTERVIEW_TOOL_HOSTS) && WEIGHT.medium,
    ROOM_LIKE_URL.test(url) && WEIGHT.medium,
    ...getContextWeights(maskedText, span, UNKNOWN_LINK_RULES),
    ...renameContextWeights,
    OTHER_PURPOSE_URL.test(url) && WEIGHT.improbable,
  ]);
}

function isSameMeeting(firstUrl: string, secondUrl: string): boolean {
  return firstUrl.startsWith(secondUrl) || secondUrl.startsWith(firstUrl);
}

export function extractMeetingUrl(invitation: Invitation): Candidate | undefined {
  const candidates = invitation.webLinks
    .filter(({ url }) => url.length <= MAX_MEETING_URL_LENGTH && URL.canParse(url))
    .map(link => ({ value: link.url, span: link.span, score: scoreLink(invitation, link) }));
  const serviceCandidates = candidates.filter(
    ({ value, score }) => score >= WEIGHT.medium && parseMeetingLink(value),
  );
  return rankCandidates(
    preferRecent(serviceCandidates.length > 0 ? serviceCandidates : candidates, invitation.lines),
    isSameMeeting,
  );
}
