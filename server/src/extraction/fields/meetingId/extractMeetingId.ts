import { createTextCandidate, type Invitation } from '../../invitation';
import { getContextWeights, WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import { rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { getRecencyAt } from '../../segmentation/lines';
import { findMatches, IN_SENTENCE, regex } from '../../text/patterns';
import { LINK_MASK, removeOverlaps } from '../../text/spans';
import { REPLACEMENT_RULES } from '../meetingUrl/extractMeetingUrl';
import { parseMeetingLink } from '../platform/meetingLinks';
import { SERVICE_NAMES } from '../platform/platforms';
import { MEETING_ID_LABELS, TEST_ROOM_TERMS } from './meetingIdTerms';

/** Between a label and its value: `: `, ` is `, `(access code): `, `还是` */
export const LABEL_GAP = regex`
  (?: ?\([^()\n]{1,20}\))?(?:[\s:.,#=\]("-]|\b(?:is|still|now)\b|[是为还仍改换成]|不变){0,8}`;

/** `934 1827 0556`, `512-338-907` */
const NUMERIC_ID =
  /(?<![\w+]|\d[ -])\d{3,}(?:(?: \d\d)?[ -]\d{3,}){0,4}(?: \d\d?(?= ?$|[.,;|)]| [|/·Pp]))?(?![\d@])/m;

/** `Meeting code: abc-defg-hij`, `面试号:qT47m9Ke` */
const ALPHANUMERIC_ID = regex`
  (?:${MEETING_ID_LABELS}|\bcode|代码|\bmeet)${LABEL_GAP}
  (?<value>[a-z]{3}-[a-z]{4}-[a-z]{3}\b|(?=[a-z-]{0,20}\d)(?=[\d-]{0,20}[a-z])[a-z\d-]{5,24})`;

const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 18;

const MEETING_ID_RULES: ContextRules = {
  /** `Meeting ID: ‹934 1827 0556›` */
  labeled: { before: regex`${MEETING_ID_LABELS}${LABEL_GAP}`, weight: WEIGHT.certain },
  /** `#腾讯会议:‹512-338-907›`, `Zoom ID ‹555-208-7741›` */
  afterServiceName: {
    before: regex`
      (?:${SERVICE_NAMES}|\bmeet|腾讯)[ ,]{0,2}(?:meeting|room|视频|会议室?|面试){0,2} ?
      (?:id|(?:access )?code|number|号码?)?${LABEL_GAP}`,
    weight: WEIGHT.certain,
  },
  /** `on Zoom … ID ‹742 6619 0385›` */
  afterShortLabel: {
    before: regex`
      (?:${SERVICE_NAMES}|${LINK_MASK})[^]{0,300}(?<![a-z] (?<!the |with |and |use ))
      (?:\bid|\bcode|号码)${LABEL_GAP}`,
    weight: WEIGHT.good,
  },
  /** `Phone conference ID: ‹730 265 194›#` */
  dialIn: {
    before: regex`(?:phone conference|电话会议) ?(?:id|识别码)${LABEL_GAP}`,
    weight: WEIGHT.excluded,
  },
  /** `Test room (Meeting ID: ‹811 0000 2468›)` */
  testRoom: { before: regex`${TEST_ROOM_TERMS}${IN_SENTENCE}{0,20}`, weight: WEIGHT.unlikely },
  ...REPLACEMENT_RULES,
};

function removeSeparators(meetingId: string): string {
  return meetingId.normalize('NFKC').replace(/[ -]/g, '');
}

function isSameId(firstId: string, secondId: string): boolean {
  return removeSeparators(firstId) === removeSeparators(secondId);
}

function findWrittenIds(invitation: Invitation): Candidate[] {
  const { maskedText } = invitation;
  const numericIds = findMatches(NUMERIC_ID, maskedText).filter(({ value }) => {
    const digitCount = removeSeparators(value).length;
    return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
  });
  return removeOverlaps([...findMatches(ALPHANUMERIC_ID, maskedText), ...numericIds]).map(
    ({ span }) =>
      createTextCandidate(invitation, span, getContextWeights(maskedText, span, MEETING_ID_RULES)),
  );
}

/** A link in a more recent message replaces the meeting that older details belong to. */
export function removeReplacedDetails(
  { lines }: Invitation,
  candidates: Candidate[],
  meetingUrl: Candidate | undefined,
): Candidate[] {
  const getRecency = ({ span }: Candidate) => getRecencyAt(lines, span);
  return preferRecent(candidates, lines).filter(
    candidate => !meetingUrl || getRecency(candidate) >= Math.min(0, getRecency(meetingUrl)),
  );
}

/** Prefers the ID as written; otherwise reads it from the link. */
export function extractMeetingId(
  invitation: Invitation,
  meetingUrl: Candidate | undefined,
): Candidate | undefined {
  const writtenIds = findWrittenIds(invitation);
  const linkId = meetingUrl && parseMeetingLink(meetingUrl.value)?.meetingId;
  if (!linkId) {
    return rankCandidates(removeReplacedDetails(invitation, writtenIds, meetingUrl), isSameId);
  }
  const matchingIds = writtenIds.filter(({ value }) => isSameId(value, linkId));
  return rankCandidates(matchingIds, isSameId) ?? { ...meetingUrl, value: linkId };
}
