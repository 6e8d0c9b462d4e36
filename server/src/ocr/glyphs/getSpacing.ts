import type { LineContext } from './glyph';
import type { Transcription } from './transcribeGlyph';

// A gap beyond the side bearings, in em. Between the first two, Tesseract's reading stands.
const MAX_LETTER_GAP_EM = 0.1;
const MIN_SPACE_GAP_EM = 0.14;
const MIN_DOUBLE_SPACE_GAP_EM = 0.42;

/** Below this, as in a link, Tesseract invents spaces, so they need a wider gap. */
const MIN_SPACE_CONFIDENCE = 70;

/** Each is drawn with an empty half. */
const CHINESE_MARK = /[、。「」『』【】《》]/;

/** Each has a full-width form, whose padding looks like spaces. */
const POSSIBLY_FULL_WIDTH_MARK = /[,:;!?()|~/·“”]/;

/** The whitespace between two glyphs. A wide gap gives two spaces, which separate table cells. */
export function getSpacing(
  { glyphIndex, metrics }: LineContext,
  previous: Transcription,
  next: Transcription,
): string {
  const characters = [previous.text.slice(-1), next.text[0]];
  if (CHINESE_MARK.test(characters.join(''))) {
    return '';
  }
  const [previousTemplates, nextTemplates] = characters.map(character =>
    glyphIndex.getTemplates(character).filter(template => template.character === character),
  );
  const bearings = previousTemplates.flatMap(({ rightBearing }) =>
    nextTemplates.map(({ leftBearing }) => rightBearing + leftBearing),
  );
  if (bearings.length === 0) {
    return next.firstCharacter?.hasSpaceBefore ? ' ' : '';
  }
  const gap = (next.box.left - previous.box.right) / metrics.emPx;
  const minExcess = gap - Math.max(...bearings);
  const maxExcess = gap - Math.min(...bearings);
  if (minExcess > MIN_DOUBLE_SPACE_GAP_EM && !POSSIBLY_FULL_WIDTH_MARK.test(characters.join(''))) {
    return '  ';
  }
  if (!next.firstCharacter?.hasSpaceBefore) {
    return minExcess > MIN_SPACE_GAP_EM ? ' ' : '';
  }
  const excess =
    next.firstCharacter.confidence < MIN_SPACE_CONFIDENCE ? (minExcess + maxExcess) / 2 : maxExcess;
  return excess > MAX_LETTER_GAP_EM ? ' ' : '';
}
