import moment from 'moment-timezone';
import type { SourceSpan } from '../../../contract';
import { findAddressSpans } from './fields/location/findAddressSpans';
import { findZoneMentions, type ZoneMention } from './fields/timeZone/zoneMentions';
import { combineWeights } from './ranking/contextRules';
import type { Candidate } from './ranking/rankCandidates';
import { getLineAt, type Line } from './segmentation/lines';
import { segmentText } from './segmentation/segmentText';
import { findClockTimes, type ClockTime } from './temporal/clockTimes';
import { findDateMentions, type DateMention } from './temporal/dateMentions';
import { parseEpochDay } from './temporal/epochDays';
import type { DateContext } from './temporal/resolveDate';
import { findLinks, type Link } from './text/findLinks';
import { foldText } from './text/foldText';
import { normalizeText } from './text/normalizeText';
import { HAN_CHARACTER } from './text/patterns';
import {
  BOUNDARY_MASK,
  CLOCK_MASK,
  DATE_MASK,
  EMAIL_MASK,
  LINK_MASK,
  maskSpans,
  sliceSpan,
  ZONE_MASK,
} from './text/spans';

/** What every field extractor reads. An index means the same character in all three texts. */
export interface Invitation {
  /** Shown to the user. Values are sliced from it, so they are as written. */
  sourceText: string;
  /** Simplified Chinese and ASCII punctuation; see `foldText`. */
  foldedText: string;
  /** `foldedText` with links, dates, clock times and zones overwritten by their masks. */
  maskedText: string;
  lines: Line[];
  webLinks: Link[];
  emailLinks: Link[];
  clockTimes: ClockTime[];
  dateMentions: DateMention[];
  zoneMentions: ZoneMention[];
  addressSpans: SourceSpan[];
  dateContext: DateContext;
  referenceOffsetMin: number;
}

/** From Hawaii to the US east coast, where `4/5` is April 5. */
function isNorthAmericanOffset(offsetMin: number): boolean {
  return offsetMin >= -10 * 60 && offsetMin <= -4 * 60;
}

export function parseInvitation(text: string, referenceTime: string): Invitation {
  const sourceText = normalizeText(text);
  const foldedText = foldText(sourceText);
  const referenceOffsetMin = moment.parseZone(referenceTime).utcOffset();
  const dateContext = {
    anchorDay: parseEpochDay(referenceTime),
    isMonthFirst: HAN_CHARACTER.test(foldedText) || isNorthAmericanOffset(referenceOffsetMin),
  };

  const links = findLinks(sourceText);
  const webLinks = links.filter(({ url }) => /^https?:/i.test(url));
  const emailLinks = links.filter(({ url }) => url.startsWith('mailto:'));
  let maskedText = maskSpans(maskSpans(foldedText, webLinks, LINK_MASK), emailLinks, EMAIL_MASK);
  const clockTimes = findClockTimes(maskedText);
  maskedText = maskSpans(maskedText, clockTimes, CLOCK_MASK);
  const dateMentions = findDateMentions(maskedText);
  maskedText = maskSpans(maskedText, dateMentions, DATE_MASK);
  const zoneMentions = findZoneMentions(maskedText);
  maskedText = maskSpans(maskedText, zoneMentions, ZONE_MASK);

  return {
    sourceText,
    foldedText,
    maskedText,
    lines: segmentText({ foldedText, maskedText, dateMentions, clockTimes, dateContext }),
    webLinks,
    emailLinks,
    clockTimes,
    dateMentions,
    zoneMentions,
    addressSpans: findAddressSpans(maskedText),
    dateContext,
    referenceOffsetMin,
  };
}

/** Returns a copy of `invitation` without the text, links and addresses of `removedLines`. */
export function removeLines(invitation: Invitation, removedLines: Line[]): Invitation {
  const { foldedText, maskedText, webLinks, addressSpans, lines } = invitation;
  const isRetained = (span: SourceSpan) =>
    !removedLines.includes(getLineAt(lines, span.startIndex));
  return {
    ...invitation,
    foldedText: maskSpans(foldedText, removedLines, BOUNDARY_MASK),
    maskedText: maskSpans(maskedText, removedLines, BOUNDARY_MASK),
    webLinks: webLinks.filter(({ span }) => isRetained(span)),
    addressSpans: addressSpans.filter(isRetained),
  };
}

/** A candidate whose value is the text of `span`, as written. */
export function createTextCandidate(
  { sourceText }: Invitation,
  span: SourceSpan,
  weights: (number | false)[],
): Candidate {
  return { value: sliceSpan(sourceText, span), span, score: combineWeights(weights) };
}
