import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import {
  combineWeights,
  getContextWeights,
  WEIGHT,
  type ContextRules,
} from '../../ranking/contextRules';
import { rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { CHINESE_NUMBER, ENGLISH_NUMBER, parseNumber } from '../../temporal/numerals';
import {
  findMatchesOfEach,
  IN_CLAUSE,
  IN_SENTENCE,
  regex,
  type PatternMatch,
} from '../../text/patterns';
import { CLOCK_MASK, removeOverlaps, ZONE_MASK } from '../../text/spans';
import * as terms from './durationTerms';

/** A shorter length usually belongs to one part of the interview or to a chore before it. */
const MIN_TYPICAL_DURATION_MIN = 15;

const NUMBER = regex`(?<![\d.])\d{1,3}(?:\.\d\d?)?|${ENGLISH_NUMBER}|${CHINESE_NUMBER}`;
const MINUTES = regex`(?<minutes>${NUMBER})(?:-?ish)?[- ]?(?:minutes?\b|mins?\b|分钟)`;

const DURATION_PATTERNS = {
  /** `three quarters of an hour`, `一刻钟` */
  quarters: regex`(?<quarters>three|\ba|[一三])(?:[- ]quarters? of an hour|刻钟)`,
  /** `1 hr 15 mins`, `an hour and a half`, `一个半小时` */
  hours: regex`
    (?<!half )(?<hours>${NUMBER}|\ban)(?<half> and a half|个半)?[- 个]{0,2}
    (?:hours?\b|hrs?\b|h\b|小时|钟头)
    (?:(?<trailingHalf> and a half)|(?: and)? ?${MINUTES})?`,
  /** `half an hour`, `半个钟头` */
  halfHour: regex`(?<half>\bhalf(?: an)?[- ](?:hour|hr)\b|半个?(?:小时|钟头?))`,
  /** `45-minute`, `二十分钟` */
  minutes: MINUTES,
};

const DURATION_RULES: ContextRules = {
  /** `Duration: ‹45 minutes›`, `时长约‹1小时›` */
  labeled: {
    before: regex`(?:duration|length|时长|全程|历时|用时|一共|总共|为时)\]?:?\s?${IN_CLAUSE}{0,16}`,
    weight: WEIGHT.certain,
  },
  /** `Please allow ‹an hour›` */
  afterLengthVerb: {
    before: regex`${terms.LENGTH_VERBS}${IN_CLAUSE}{0,20}`,
    weight: WEIGHT.medium,
  },
  /** `a ‹45-minute› interview`, `‹30分钟›左右` */
  beforeMeetingNoun: {
    after: regex`(?: [\w-]+){0,3} ?的?${[...INTERVIEW_TERMS, ...terms.TERMS_AFTER_LENGTH]}`,
    weight: WEIGHT.medium,
  },
  /** `The interview is ‹an hour›` */
  afterInterviewTerm: {
    before: regex`${INTERVIEW_TERMS}${IN_SENTENCE}{0,120}`,
    weight: WEIGHT.weak,
  },
  /** `Friday 10:30 PT, ‹30 mins›` */
  afterStartTime: { before: regex`[${CLOCK_MASK}${ZONE_MASK}][^\n]{0,40}`, weight: WEIGHT.medium },
  /** `Join ‹10 minutes› early` */
  beforeOffsetWord: {
    after: regex`'? ?${terms.TERMS_AFTER_OTHER_INTERVAL}`,
    weight: WEIGHT.excluded,
  },
  /** `within ‹2 hours›`, `提前‹10分钟›`, `$18 ‹an hour›` */
  afterOffsetWord: {
    before: regex`
      (?:${terms.TERMS_BEFORE_OTHER_INTERVAL}|(?:步行|走过[来去]|车程|打车|其中.?).{0,3}|[$£€][\d.]+)
      [ ]?(?:\d+ ?[-~] ?)?`,
    weight: WEIGHT.excluded,
  },
  /** `a ‹ten-minute› presentation` */
  partOfInterview: {
    after: regex` ?的?(?:\w+ )?(?:presentation|talk|lesson|test|exercise|task|讲|试讲|笔试|自我介绍|汇报)`,
    weight: WEIGHT.unlikely,
  },
};

function parseCount(text = '0'): number {
  return /^an?$/i.test(text) ? 1 : parseNumber(text);
}

function parseDurationMin({ groups }: PatternMatch): number {
  const { hours, half, trailingHalf, quarters, minutes } = groups;
  const halfHourMin = (half ?? trailingHalf) ? 30 : 0;
  return Math.round(
    parseCount(hours) * 60 + halfHourMin + parseCount(quarters) * 15 + parseCount(minutes),
  );
}

function isWithinLimits({ value }: Candidate<number>): boolean {
  return value >= MIN_DURATION_MIN && value <= MAX_DURATION_MIN;
}

/** A duration that follows from an end time, `scheduledDuration`, comes before a stated length. */
export function extractDuration(
  { maskedText }: Invitation,
  scheduledDuration?: Candidate<number>,
): Candidate<number> | undefined {
  if (scheduledDuration && isWithinLimits(scheduledDuration)) {
    return scheduledDuration;
  }
  const matches = findMatchesOfEach(DURATION_PATTERNS, maskedText);
  const candidates = removeOverlaps(matches).map(match => ({
    value: parseDurationMin(match),
    span: match.span,
    score: combineWeights([
      parseDurationMin(match) >= MIN_TYPICAL_DURATION_MIN ? WEIGHT.weak : WEIGHT.none,
      ...getContextWeights(maskedText, match.span, DURATION_RULES),
    ]),
  }));
  return rankCandidates(candidates.filter(isWithinLimits));
}
