/** Without the letters that look like two others or like a part of a ligature. */
const LATIN_CHARACTER = /(?![ıĲĳĸĿŀŉſľĽďť])[!-~À-ÖØ-öø-ſ·•–—“”£€©]/u;

/** Without the radicals and rare characters that look like punctuation or a common character. */
const CHINESE_CHARACTER =
  /(?![丨丿丶亅囗曰巿])[\u4e00-\u9fff!-~、。「」『』【】《》（），：；！？～｜／＜＞－〇·—“”…０-９]/u;

/**
 * Files of `@fontsource` packages.
 * The Latin fonts differ in their forms of `a`, `g`, `J`, `1`, `3` and `4`, and in weight and slant.
 */
export const CHARACTER_PATTERN_BY_FONT_FILE = {
  'arimo/files/arimo-latin-400-normal.woff2': LATIN_CHARACTER,
  'arimo/files/arimo-latin-700-normal.woff2': LATIN_CHARACTER,
  'inter/files/inter-latin-400-normal.woff2': LATIN_CHARACTER,
  'inter/files/inter-latin-ext-400-normal.woff2': LATIN_CHARACTER,
  'roboto/files/roboto-latin-400-normal.woff2': LATIN_CHARACTER,
  'roboto/files/roboto-latin-400-italic.woff2': LATIN_CHARACTER,
  'manrope/files/manrope-latin-400-normal.woff2': LATIN_CHARACTER,
  'open-sans/files/open-sans-latin-400-normal.woff2': LATIN_CHARACTER,
  'open-sans/files/open-sans-latin-700-normal.woff2': LATIN_CHARACTER,
  'poppins/files/poppins-latin-400-normal.woff2': LATIN_CHARACTER,
  'noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2': CHINESE_CHARACTER,
  'noto-sans-tc/files/noto-sans-tc-chinese-traditional-400-normal.woff2': CHINESE_CHARACTER,
};
