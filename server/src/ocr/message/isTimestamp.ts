import { foldText } from '../../extraction/text/foldText';
import { getHeight } from '../image/geometry';
import type { RecognizedLine } from '../recognition/recognizeLines';
import { isLeftAligned, isMuted, isSameRow, type PageMetrics } from './layout';

/** `4:18 PM`, `下午4:18`. Small gray text is often misread, so the patterns are loose. */
const CLOCK = String.raw`(?:凌晨|.[上午])? ?\d{1,2}[:;.]\d\d ?(?:[AP]M)?`;

/** `Yesterday at`, `Mon`, `周一`. A time stamp is never in the future. */
const RECENT_DAY = String.raw`(?:Today|Yesterday)(?: at)?|(?:Mon|Tues?|Wed(?:nes)?|Thu(?:rs)?|Fri|Sat(?:ur)?|Sun)(?:day)?|[^明后]天|(?:周|星期).`;

/** `3月5日`, `2027/3/5`, `Mar 5, 2027`, `5 Mar` */
const DATE = [
  String.raw`(?:\d{4}年)?\d+月\d+日`,
  String.raw`\d+[/-]\d+(?:[/-]\d+)?`,
  String.raw`(?:[a-z]{3,9} \d\d?|\d\d? [a-z]{3,9})(?:,? \d{4})?`,
].join('|');

/** `Today 08:02`, `Yesterday`, `10:42 AM` */
const RECENT_TIMESTAMP = new RegExp(`^(?:${RECENT_DAY})?[, ]*(?:${CLOCK})?$`, 'i');

/** `Fri, Mar 5 at 4:18 PM`, `3月5日 下午4:18` */
const DATED_TIMESTAMP = new RegExp(
  `^(?:(?:${RECENT_DAY}|${DATE})[, ]*){1,2}(?:at )?${CLOCK}$`,
  'i',
);

/** `Starts`, `面试时间:` */
const TIME_LABEL =
  /^(?:(?:\w+ )?(?:time|date|when|starts?|ends?)|.{0,2}(?:时间|日期)|开始|结束):?$/i;

/** In gray levels, a colored link looks as muted as a gray date. */
const LINK_FRAGMENT = /:\/\/|^(?=.*[a-z][\d./=A-Z-]\w)[!-~]+$/;

/** Whether the app drew `line` to say when a message was sent. */
export function isTimestamp(
  line: RecognizedLine,
  previousLine: RecognizedLine | undefined,
  page: PageMetrics,
): boolean {
  const continuesContent =
    previousLine !== undefined &&
    (TIME_LABEL.test(foldText(previousLine.text)) ||
      (previousLine.text.endsWith(':') && isSameRow(previousLine, line)) ||
      (isMuted(previousLine, page) &&
        !LINK_FRAGMENT.test(previousLine.text) &&
        isLeftAligned(previousLine, line)));
  if (!isMuted(line, page) || continuesContent) {
    return false;
  }
  const isCentered = Math.abs(line.left + line.right - page.width) < 2 * getHeight(line);
  const isOffLeftMargin = isCentered || line.left > page.width / 2;
  const text = foldText(line.text);
  return RECENT_TIMESTAMP.test(text) || (isOffLeftMargin && DATED_TIMESTAMP.test(text));
}
