/** From an ASCII character to its full-width form. */
const FULL_WIDTH_OFFSET = 0xfee0;

/** `时间 : `, `你好 ,` */
const MARK_AFTER_HAN = /(?<=[\p{Script=Han}）]) ?[,:;!?] ?/gu;

/** ` (深圳) ` */
const PARENTHESIZED_HAN = / ?\((?<content>\p{Script=Han}+)\) ?/gu;

/** `( 4月22日 )` */
const SPACE_INSIDE_PARENTHESES = /(?<=\() | (?=\))/g;

/** `[猎聘】`, `【猎聘]` */
const MISMATCHED_BRACKETS = /\[(?<opened>[^[\]【】]+)】|【(?<closed>[^[\]【】]+)\]/g;

/** Tesseract reads full-width punctuation as ASCII with spaces, which would split names. */
export function restoreChinesePunctuation(text: string): string {
  return text
    .replace(SPACE_INSIDE_PARENTHESES, '')
    .replace(PARENTHESIZED_HAN, '（$<content>）')
    .replace(MARK_AFTER_HAN, mark =>
      String.fromCharCode(mark.trim().charCodeAt(0) + FULL_WIDTH_OFFSET),
    )
    .replace(MISMATCHED_BRACKETS, '【$<opened>$<closed>】');
}
