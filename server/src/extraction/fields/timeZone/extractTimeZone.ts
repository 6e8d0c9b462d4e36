import moment from 'moment-timezone';
import type { Invitation } from '../../invitation';
import { WEIGHT } from '../../ranking/contextRules';
import { flagCandidate, sortByScore, type Candidate } from '../../ranking/rankCandidates';
import { getLineAt } from '../../segmentation/lines';
import {
  isFollowedBy,
  isPrecededBy,
  matchesEntirely,
  regex,
  splitTerms,
} from '../../text/patterns';
import { areOverlapping, CLOCK_MASK, DATE_MASK, sliceBetween, sliceSpan } from '../../text/spans';
import type { ZoneMention } from './zoneMentions';
import { COMMON_ZONES } from './zoneNames';
import { CONTEXT_TERMS_BY_ZONE, REGIONAL_VARIANTS_BY_ZONE } from './zoneTerms';

const CONTEXT_PATTERN_BY_ZONE = new Map(
  Object.entries(CONTEXT_TERMS_BY_ZONE).map(([zone, terms]) => [zone, regex`${splitTerms(terms)}`]),
);

/** For a bare offset, these come before the other zones that have it. */
const PREFERRED_OFFSET_ZONES = ['Asia/Shanghai', ...COMMON_ZONES];

/** The abbreviations whose meanings are about equally common. */
const AMBIGUOUS_ABBREVIATION = /\b[CI]ST\b/i;

const US_REGION_NAME = /\b(?:pacific|mountain|central|[PMC]S?T)\b(?!.*\(US)/i;

/** `2pm (‹ET›)` */
const GAP_AFTER_START = /[ ,([|]{0,6}/;

/** `‹北京时间›3月10日 14:00` */
const GAP_BEFORE_START = regex`[ ,:)的${DATE_MASK}]{0,40}`;

/** In `9:30(‹北京时间›17:30)` the zone belongs to the second time. */
const TIME_AFTER_ZONE = regex`[ ${DATE_MASK}]{0,20}${CLOCK_MASK}`;

/** `Support is open Monday to Friday, 6am - 4pm ‹PT›` */
const OPENING_HOURS = regex`
  (?:\bhours\b|\b(?:is|are) open\b|weekdays|${DATE_MASK} ?(?:-|to|through) ?${DATE_MASK})[^\n]{0,60}`;

function getProximityWeight(invitation: Invitation, { span }: ZoneMention, start: Candidate) {
  const { maskedText, lines } = invitation;
  const line = getLineAt(lines, span.startIndex);
  if (span.startIndex < line.contentIndex) {
    return WEIGHT.none;
  }
  const startLine = getLineAt(lines, start.span.endIndex);
  if (startLine === line) {
    const isAttached =
      span.startIndex < start.span.startIndex
        ? matchesEntirely(sliceBetween(maskedText, span, start.span), GAP_BEFORE_START)
        : matchesEntirely(sliceBetween(maskedText, start.span, span), GAP_AFTER_START) &&
          !isFollowedBy(maskedText, span.endIndex, TIME_AFTER_ZONE);
    return isAttached || areOverlapping(span, start.span) ? WEIGHT.certain : WEIGHT.strong;
  }
  if (line.kind === 'footer' || isPrecededBy(maskedText, span.startIndex, OPENING_HOURS)) {
    return WEIGHT.none;
  }
  return line.message === startLine.message && line.kind !== 'signature'
    ? WEIGHT.good
    : WEIGHT.medium;
}

function getOffsetMin(zone: string, wallTime: string): number {
  return moment.tz(wallTime, zone).utcOffset();
}

function listZonesWithOffset(offsetMin: number, wallTime: string): string[] {
  // The sign of an `Etc/GMT` zone is inverted.
  const fixedZone = `Etc/GMT${offsetMin > 0 ? '-' : '+'}${Math.abs(offsetMin) / 60}`;
  return [...PREFERRED_OFFSET_ZONES, fixedZone].filter(
    zone => moment.tz.zone(zone) && getOffsetMin(zone, wallTime) === offsetMin,
  );
}

/** Chooses between the zones of a mention by its offset, the context and the reader's offset. */
function rankZones(invitation: Invitation, mention: ZoneMention, wallTime: string) {
  const { zones, offsetMin } = mention;
  const isRegionName =
    !mention.isLocation && US_REGION_NAME.test(sliceSpan(invitation.foldedText, mention.span));
  const variants = (isRegionName && REGIONAL_VARIANTS_BY_ZONE[zones[0]]) || [];
  const possibleZones =
    zones.length > 0 ? [...zones, ...variants] : listZonesWithOffset(offsetMin ?? 0, wallTime);
  return sortByScore(
    possibleZones.map(zone => {
      const isInContext = CONTEXT_PATTERN_BY_ZONE.get(zone)?.test(invitation.foldedText);
      const contextWeight = variants.includes(zone) ? WEIGHT.certain : WEIGHT.medium;
      const zoneOffsetMin = getOffsetMin(zone, wallTime);
      const score =
        (zoneOffsetMin === offsetMin ? WEIGHT.certain : 0) +
        (isInContext ? contextWeight : 0) +
        (zoneOffsetMin === invitation.referenceOffsetMin ? WEIGHT.weak : 0);
      return { zone, score };
    }),
  );
}

export function extractTimeZone(invitation: Invitation, start: Candidate): Candidate | undefined {
  const [mention] = sortByScore(
    invitation.zoneMentions.map(zoneMention => ({
      ...zoneMention,
      score: getProximityWeight(invitation, zoneMention, start),
    })),
  );
  if (!mention || mention.score === WEIGHT.none) {
    return undefined;
  }
  const { span, score } = mention;
  const isAmbiguous = isFollowedBy(invitation.foldedText, span.startIndex, AMBIGUOUS_ABBREVIATION);
  const [best, runnerUp] = rankZones(invitation, mention, start.value);
  if (!best) {
    return undefined;
  }
  // The reader's own offset alone does not turn `PST` into Philippine time.
  const isResolved = best.score >= WEIGHT.medium && best.score > (runnerUp?.score ?? 0);
  const value = isResolved || isAmbiguous ? best.zone : (mention.zones.at(0) ?? best.zone);
  const isUncertain = isAmbiguous && runnerUp && !isResolved;
  return flagCandidate({ value, span, score }, isUncertain ? 'ambiguous_time_zone' : undefined);
}
