import { MAX_LOCATION_LENGTH } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { getContextWeights, WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import { rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { getLineAt } from '../../segmentation/lines';
import { createLabelPattern, findLabeledValues, LABEL_VALUE } from '../../text/labels';
import { LOCATION_LABELS } from '../../text/labelTerms';
import { HAN, IN_SENTENCE, regex } from '../../text/patterns';
import {
  areOverlapping,
  CLOCK_MASK,
  DATE_MASK,
  LINK_MASK,
  sliceSpan,
  truncateSpan,
} from '../../text/spans';
import { SERVICE_NAMES } from '../platform/platforms';
import * as terms from './addressTerms';
import { CHINESE_ADDRESS_PREFIX, CHINESE_NAME_CHARACTER } from './findAddressSpans';

/** Chinese messages often omit the colon: `地址朝阳区望京SOHO` */
const LABELED_LOCATION = regex`
  (?:${createLabelPattern(LOCATION_LABELS)}|📍 ?|地[址点](?=${CHINESE_NAME_CHARACTER}{2,4}[市区县]))
  ${LABEL_VALUE}`;

/** Where a labelled address ends and directions begin. */
const LOCATION_END = regex`
  [。;<|]|,(?=[${HAN}])|(?<=[号楼室层库]) (?=[${HAN}]{4})| ?\(|https?:|(?<=\w{4})\. `;

const VIRTUAL_LOCATION = regex`
  ${terms.VIRTUAL_LOCATION_TERMS}|${SERVICE_NAMES}|@|\.com|^电话|^[\d+() -]*$`;

const LOCATION_RULES: ContextRules = {
  /** `We're at ‹908 Pecan Street›`, `地点在‹…›` */
  afterPreposition: {
    before: regex`
      (?:\b(?:at|to|is|address)|📍|地址|地点|${CHINESE_ADDRESS_PREFIX})[: ]{0,2}
      |\bat ${IN_SENTENCE}{1,50}[,(] ?`,
    weight: WEIGHT.good,
  },
  /** `地址是哪里?⏎‹…›`, `What's the address?⏎‹…›` */
  afterQuestion: {
    before: regex`${terms.LOCATION_QUESTIONS}.{0,30}\n(?:.{0,40}\n)?.{0,30}`,
    weight: WEIGHT.good,
  },
  /** `Wednesday 9:45. ‹Unit 6 Tollgate Business Park›` */
  nearTime: {
    before: regex`[${DATE_MASK}${CLOCK_MASK}][^\n]{0,40}\n?[^\n]{0,30}`,
    weight: WEIGHT.medium,
  },
  /** `Work location: ‹Dallas›`, `注册地址:‹…›` */
  otherAddress: {
    before: regex`
      ${terms.OTHER_ADDRESS_QUALIFIERS}(?: location| address| office|地点|地址)\]?[:\s]{0,4}`,
    weight: WEIGHT.improbable,
  },
  /** `Where: ‹Interview room› <https://…>` */
  linkTitle: { after: regex` ?<${LINK_MASK}`, weight: WEIGHT.unlikely },
  /** `Please don't drive to ‹…›`, `Parking is at ‹…›` */
  notTheVenue: {
    before: regex`
      \b(?:don't|do not|no need|instead of|not at|parking|garage|based|(?:role|job|position) is
      |hotel(?=:| is)|staying|booked you|dinner)\b${IN_SENTENCE}{0,50}`,
    weight: WEIGHT.unlikely,
  },
};

export function extractLocation(invitation: Invitation): Candidate | undefined {
  const { foldedText, maskedText, lines, addressSpans } = invitation;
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
