import { MAX_LOCATION_LENGTH, type SourceSpan } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { getContextWeights, WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import { rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { getLineAt } from '../../segmentation/lines';
import { createLabelPattern, findLabeledValues, LABEL_VALUE } from '../../text/labels';
import { LOCATION_LABELS } from '../../text/labelTerms';
import {
  casedRegex,
  findMatches,
  HAN,
  IN_SENTENCE,
  LETTER,
  matchAt,
  regex,
  UPPERCASE,
} from '../../text/patterns';
import {
  areOverlapping,
  CLOCK_MASK,
  DATE_MASK,
  LINK_MASK,
  removeOverlaps,
  sliceSpan,
  truncateSpan,
} from '../../text/spans';
import { MEETING_SERVICES } from '../platform/platforms';
import * as terms from './addressTerms';

/** `Unit 6, `, `3rd Floor, ` */
const UNIT = regex`(?:${terms.UNIT_TYPES}\.? \w{1,4}|\d\d?(?:st|nd|rd|th) floor),? `;
const STREET_WORD = regex`(?!(?:the|a|an|to|in|on|at|for|of|and|or|is|with|your|our|mins?|minutes?|hours?|miles?) )[${LETTER}\d'.-]{1,20} `;

/** `Level 2, 118 Gertrude Street`, `66 Route 9`, `Lausitzer Straße 58` */
const LATIN_STREET = regex`
  ${UNIT}?\b\d{1,5}[a-z]?(?:[-/]\d{1,4})?,? (?:${STREET_WORD}{1,4}${terms.STREET_TYPES}|${terms.LEADING_STREET_TYPES} (?:of the |de la |d[eu]s? )?\w+|broadway)
  |${terms.LEADING_STREET_TYPES} ${STREET_WORD}{1,3}\d{1,4}(?=,)
  |${UNIT}${STREET_WORD}{1,4}${terms.STREET_TYPES}|(?:\b(?:plot|unit|level|blk)(?: no\.?)? \d{1,4}[a-z]?|\b\d\d?(?:(?:st|nd|rd|th) floor|\/f))(?=,)
  |(?<![${LETTER}])[${LETTER}-]{3,24} ?(?:stra(?:ß|ss)e|str\.|weg|platz|allee|gasse|straat|gracht|laan|gatan|vej) \d{1,4}[a-z]?\b`;

/** `, Suite 4, Dayton, OH 45419` */
const LATIN_ADDRESS_TAIL = casedRegex`(?:(?:\.?,)? (?!I\b)[${UPPERCASE}\d#][${LETTER}\d'/-]{0,20}){0,12}`;

/** `One Snowhill, Birmingham B4 6GH`: an address that only its postcode gives away */
const POSTCODE =
  /[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}|[A-Z]{2} \d{5}|(?:NSW|VIC|QLD|[SW]A) \d{4}|[A-Z]\d[A-Z] \d[A-Z]\d/;
const POSTCODE_ADDRESS = casedRegex`\b(?:[${UPPERCASE}\d][${LETTER}\d'-]{0,20},? ){3,10}${POSTCODE}\b`;

/** `Mill Lane, Wexcombe` */
const UNNUMBERED_STREET =
  /\b(?:[A-Z][a-z]{1,20} ){1,2}(?:Street|Road|Lane|Avenue), [A-Z][a-z]+(?=[.)]|$)/m;

/** Words that come before an address in a sentence, and so are not part of it. */
const CHINESE_ADDRESS_PREFIX = regex`地址|地点|前往|[到在于是为系来至去的喺]`;
const CHINESE_NAME_CHARACTER = regex`(?!${CHINESE_ADDRESS_PREFIX}|[址点])[${HAN}]`;

/** `成都市高新区锦晖西二街186号汇锦中心B座9楼` */
const CHINESE_ADDRESS = regex`
  (?<!${CHINESE_NAME_CHARACTER})(?:${CHINESE_NAME_CHARACTER}{2,8}[市区县][${HAN}]{1,16}|${CHINESE_NAME_CHARACTER}{2,16})
  (?:[路街道巷弄里段村] ?\d{1,5}(?:-\d{1,4})? ?号(?!线)|(?:大厦|广场|中心|园区?|大楼|[东南西北]区)[a-z\d一二三四五六七八九十]{1,4}(?:[座栋幢楼层期]|号楼))
  (?:(?!面试|参加|进行|举行|[的从]|找|候考|报到|签到|联系)[${HAN}a-z\d#-]){0,30}`;

/** Chinese messages often omit the colon: `地址朝阳区望京SOHO` */
const LABELED_LOCATION = regex`
  (?:${createLabelPattern(LOCATION_LABELS)}|地[址点](?=${CHINESE_NAME_CHARACTER}{2,4}[市区县]))${LABEL_VALUE}`;

/** Where a labelled address ends and directions begin. */
const LOCATION_END = regex`[。;<|]|,(?=[${HAN}])|(?<=[号楼室层库]) (?=[${HAN}]{4})| ?\(|https?:|(?<=\w{4})\. `;

const VIRTUAL_LOCATION = regex`
  ${terms.VIRTUAL_LOCATION_TERMS}|${MEETING_SERVICES.flatMap(({ names }) => names)}|@|\.com|^电话|^[\d+() -]*$`;

const LOCATION_RULES: ContextRules = {
  /** `We're at ‹908 Pecan Street›`, `地点在‹…›` */
  afterPreposition: {
    before: regex`(?:\b(?:at|to|is|address)|📍|地址|地点|${CHINESE_ADDRESS_PREFIX})[: ]{0,2}|\bat ${IN_SENTENCE}{1,50}[,(] ?`,
    weight: WEIGHT.good,
  },
  /** `Wednesday 9:45. ‹Unit 6 Tollgate Business Park›` */
  nearTime: {
    before: regex`[${DATE_MASK}${CLOCK_MASK}][^\n]{0,40}\n?[^\n]{0,30}`,
    weight: WEIGHT.medium,
  },
  /** `Work location: ‹Dallas›`, `注册地址:‹…›` */
  otherAddress: {
    before: regex`(?:\b(?:job|work|role|position|registered|mailing|e-?mail|web|your) (?:location|address|office)|(?:工作|上班|注册|邮寄|邮箱|下载|链接)(?:地点|地址))\]?[:\s]{0,4}`,
    weight: WEIGHT.improbable,
  },
  /** `Where: ‹Interview room› <https://…>` */
  linkTitle: { after: regex` ?<${LINK_MASK}`, weight: WEIGHT.unlikely },
  /** `Please don't drive to ‹…›`, `Parking is at ‹…›` */
  notTheVenue: {
    before: regex`\b(?:don't|do not|no need|instead of|not at|parking|garage|based|(?:role|job|position) is
      |hotel(?=:| is)|staying|booked you|dinner)\b${IN_SENTENCE}{0,50}`,
    weight: WEIGHT.unlikely,
  },
};

export function findAddressSpans({ maskedText }: Invitation): SourceSpan[] {
  const streetAddresses = findMatches(LATIN_STREET, maskedText).map(({ span }) => {
    const tail = matchAt(maskedText, span.endIndex, LATIN_ADDRESS_TAIL) ?? '';
    return { span: { ...span, endIndex: span.endIndex + tail.length } };
  });
  return removeOverlaps([
    ...streetAddresses,
    ...findMatches(POSTCODE_ADDRESS, maskedText),
    ...findMatches(UNNUMBERED_STREET, maskedText),
    ...findMatches(CHINESE_ADDRESS, maskedText),
  ]).map(({ span }) => span);
}

export function extractLocation(
  invitation: Invitation,
  addressSpans: SourceSpan[],
): Candidate | undefined {
  const { foldedText, maskedText, lines } = invitation;
  const labeledSpans = findLabeledValues(LABELED_LOCATION, foldedText)
    .map(({ span }) => truncateSpan(foldedText, span, LOCATION_END))
    .filter(span => !VIRTUAL_LOCATION.test(sliceSpan(foldedText, span)));
  const unlabeledSpans = addressSpans.filter(
    span => !labeledSpans.some(labeledSpan => areOverlapping(labeledSpan, span)),
  );

  const candidates = [...labeledSpans, ...unlabeledSpans].map(span => {
    const { kind, message } = getLineAt(lines, span.startIndex);
    return createTextCandidate(invitation, span, [
      labeledSpans.includes(span) && WEIGHT.good,
      addressSpans.some(addressSpan => areOverlapping(addressSpan, span)) && WEIGHT.weak,
      message.recency > 0 && WEIGHT.weak,
      ...getContextWeights(maskedText, span, LOCATION_RULES),
      kind === 'signature' && WEIGHT.unlikely,
      kind === 'footer' && WEIGHT.excluded,
      span.endIndex - span.startIndex > MAX_LOCATION_LENGTH && WEIGHT.excluded,
    ]);
  });
  return rankCandidates(preferRecent(candidates, lines));
}
