import { MAX_ROUND_LENGTH } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { areSameName } from '../../phrases/areSameName';
import { getContextWeights, WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import { flagCandidate, rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { getLineAt } from '../../segmentation/lines';
import { createLabeledValuePattern, findLabeledValues } from '../../text/labels';
import { ROUND_LABELS } from '../../text/labelTerms';
import {
  findMatchesOfEach,
  HAN,
  IN_CLAUSE,
  IN_SENTENCE,
  regex,
  type PatternMatch,
} from '../../text/patterns';
import { areInOneSentence, removeOverlaps, TIME_MASKS, truncateSpan } from '../../text/spans';
import * as terms from './roundTerms';

const LABELED_ROUND = createLabeledValuePattern(ROUND_LABELS);
const LABELED_ROUND_END = /[,;。(]| - /;

/** In order of precedence. */
const ROUND_PATTERNS = {
  /** `first-round interview`, `2nd technical interview` */
  ordinal: regex`
    ${terms.ROUND_ORDINALS}[- ]
    (?:(?:round|stage)(?: interview)?|(?:${terms.ROUND_TOPICS} )?(?:interview|round))\b`,
  /** `Technical Round 1`, `Recruiter Screen` */
  topic: regex`${terms.ROUND_TOPICS} (?:interview|(?:phone )?screen(?:ing)?(?! shar)|round(?: \d)?)\b`,
  /** `Superday` */
  name: regex`${terms.ROUND_NAMES}(?: interview\b)?`,
  /** `intro call` */
  call: regex`${terms.CALL_TOPICS} (?:call|chat)\b`,
  /** `Round 2` */
  numbered: regex`\b(?:round|stage) (?:\d|one|two|three)\b`,
  /** `第二轮面试` */
  ordinalChinese: regex`
    (?:第[一二三四五1-5]|[首终二三]|最后一)轮(?:${terms.CHINESE_ROUND_TOPICS}?面[试谈]?)?
    |(?:第[一二三](?:阶段|次)|最终)面[试谈]`,
  /** `技术二面`, `复试` */
  abbreviatedChinese: regex`
    (?:技术|业务|专业)?(?:(?<![见周期拜统第])[一二三四初复终群加]面(?![试谈议])|[初复终]试)`,
  /** `HR面`, `技术面试`; not the end of the job title in `产品经理面试` */
  topicChinese: regex`
    ${terms.CHINESE_ROUND_TOPICS} ?面(?:(?![试谈])|(?<!(?:经理|总监|[${HAN}]主管|人事) ?面)[试谈](?!官))`,
};

const ROUND_RULES: ContextRules = {
  /** `Your ‹second interview› is on Monday` */
  beforeTime: { after: regex`${IN_SENTENCE}{0,80}[${TIME_MASKS}]`, weight: WEIGHT.weak },
  /** `invite you to a ‹panel interview›`, `进入‹终面›` */
  invitedTo: {
    before: regex`
      (?:\b(?:invit|confirm|schedul|book|next step|reach)\w*|进入|参加|安排|接下来|下一步|约)
      ${IN_CLAUSE}{0,40}`,
    weight: WEIGHT.medium,
  },
  /** `You passed the ‹phone screen›` */
  afterCompletion: {
    before: regex`${terms.COMPLETION_TERMS}(?:(?: \w+){0,2} |(?:(?!进入)[${HAN}]){0,14})`,
    weight: WEIGHT.improbable,
  },
  /** `‹一面›过啦` */
  beforeOutcome: {
    after: regex` ?的? ?(?:已经?|顺利)?(?:过|通过|评价|反馈|表现|结果|成绩|feedback|went\b)`,
    weight: WEIGHT.improbable,
  },
};

export function findRoundMentions({ maskedText }: Invitation): PatternMatch[] {
  return removeOverlaps(findMatchesOfEach(ROUND_PATTERNS, maskedText));
}

/** In `Final round: Monday` the word `round` is part of the value, not a label. */
function endsLabel({ span }: PatternMatch, valueIndex: number): boolean {
  return span.endIndex < valueIndex && valueIndex - span.endIndex <= ': '.length;
}

export function extractRound(invitation: Invitation, start?: Candidate): Candidate | undefined {
  const { maskedText, lines } = invitation;
  const roundMentions = findRoundMentions(invitation);
  const labeledCandidates = findLabeledValues(LABELED_ROUND, maskedText)
    .filter(({ span }) => !roundMentions.some(mention => endsLabel(mention, span.startIndex)))
    .map(({ span }) => truncateSpan(maskedText, span, LABELED_ROUND_END))
    .map(span => createTextCandidate(invitation, span, [WEIGHT.certain]))
    .filter(({ value }) => value !== '' && value.length <= MAX_ROUND_LENGTH);
  const mentionCandidates = roundMentions.map(({ span }) =>
    createTextCandidate(invitation, span, [
      getLineAt(lines, span.startIndex).kind === 'subject' ? WEIGHT.strong : WEIGHT.good,
      start !== undefined && areInOneSentence(maskedText, span, start.span) && WEIGHT.good,
      ...getContextWeights(maskedText, span, ROUND_RULES),
    ]),
  );
  const candidates = removeOverlaps([...labeledCandidates, ...mentionCandidates]);
  return rankCandidates(preferRecent(candidates, lines), areSameName);
}

/** Another invitation of `thread` may be an earlier proposal or the previous round, hence the flag. */
export function extractInheritedRound(thread: Invitation): Candidate | undefined {
  const round = extractRound(thread);
  return round && flagCandidate(round, 'low_confidence');
}
