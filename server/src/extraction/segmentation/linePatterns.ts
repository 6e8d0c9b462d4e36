import { ROUND_NAMES } from '../fields/round/roundTerms';
import { createLabelPattern, LINE_START } from '../text/labels';
import { RECIPIENT_LABELS, SENDER_LABELS, SENT_LABELS, SUBJECT_LABELS } from '../text/labelTerms';
import { HAN, LETTER, regex } from '../text/patterns';
import { CLOCK_MASK, DATE_MASK, EMAIL_MASK, TIME_MASKS } from '../text/spans';
import {
  ADVERTISEMENT_HEADINGS,
  FOOTER_TERMS,
  GREETINGS,
  INTERVIEW_TERMS,
  SCHEDULING_WORDS,
  SIGN_OFFS,
} from './segmentTerms';

// Each pattern is tested against one masked line without its quote prefix.

const DATE = `${DATE_MASK}+`;
const CLOCK = `${CLOCK_MASK}+`;

/** `From: Dana`, `Dana Lee <dana@acme.com>` */
export const SENDER_LINE = regex`
  ^${SENDER_LABELS} ?:|^[^:<]{1,50}<${EMAIL_MASK}+>(?=[\s${TIME_MASKS},]|$)`;

/** `To: Wen`, `to me` */
export const RECIPIENT_LINE = regex`^(?:${RECIPIENT_LABELS} ?:|to me\b|(?:发送至|发给|寄给) ?我)`;

/** `Sent: 28 January 2027 14:47`, `Mon, Nov 8, 5:22 PM (14 hours ago)` */
export const SENT_LINE = regex`^${SENT_LABELS} ?:|${CLOCK_MASK} ?\(\d+ ?(?:\w+ ago|.{1,3}前)\)`;

/** `Date: …`, which is a header only among other headers. */
export const DATE_LINE = regex`^(?:date|datum|time|日期|时间) ?:`;

/** `Subject: Your interview` */
export const SUBJECT_LINE = regex`
  ^(?=.{0,30}[:\]\t]|.{0,20}$)(?:${LINE_START})?${createLabelPattern(SUBJECT_LABELS)}`;

/** `On Thu, May 13, Dov wrote:`, `桑榆 于2027年11月2日 18:40写道:` */
export const ATTRIBUTION_LINE = regex`(?:\bwrote|写道|\bschrieb.{0,60}|a écrit) ?:$`;

/** `-----Original Message-----`, `---- 转发的原邮件 ----` */
export const THREAD_SEPARATOR = regex`
  ^(?:[-_=]{2,} ?(?:original|forwarded|.{0,4}(?:邮件|讯息|信件))|begin forwarded message)`;

/** `Kind regards`, and any short phrase with a comma that is not a greeting: `Blue skies,` */
export const SIGN_OFF_LINE = regex`
  ^(?:(?:.{2,30} \/ )?${SIGN_OFFS}[,.]?|--|(?!${GREETINGS})[${LETTER}']+(?: [${LETTER}'-]+){1,3},)$`;
export const FOOTER_LINE = regex`${FOOTER_TERMS}`;
export const ADVERTISEMENT_HEADING = regex`^.{0,20}${ADVERTISEMENT_HEADINGS}.{0,20}$`;

/** In the first line of a generated meeting block */
const BLOCK_OPENING =
  /invit(?:ing|es) you to an? .{0,30}meeting|邀请[你您](?:参加|加入)(?=.{0,6}会议)/;

/** `[美团招聘]` (not a checkbox), or the opening of a meeting block. A message has each only once. */
export const MESSAGE_OPENING = regex`
  ^\[(?![ x_]*\])[^\]${TIME_MASKS}]{2,16}\](?=.*${CLOCK_MASK})|${BLOCK_OPENING}`;

/** A postscript or the rule above a generated meeting block ends a signature. */
export const SIGNATURE_END = regex`^(?:p\.? ?s\b|_{8}|.{0,60}(?:inviting you|invites you|邀请您参加))`;

/** `Acme | Data Engineer`, `Interview with Acme`, `美团 视频面试邀请函` */
export const TITLE_MARKER = regex`
  ${INTERVIEW_TERMS}|${ROUND_NAMES}| [-|/·x] |[|·]|<>|\b(?:call|meeting) with\b`;

/** Makes a line a sentence instead of a title. */
export const SENTENCE_MARKER = regex`
  [!?。,:]$|[!?。]|[a-z]{4}\.(?: |$)|\b(?:hi|hey|hello|dear|we|i|you|u|ur|is|are|will)\b
  |[我你]|您[^的参]|(?<![邀申])请|[${HAN}],[${HAN}]|^[-·*] `;

const SENT_TIME = regex`(?:${DATE},? ?(?:at )?)?${CLOCK}(?:, ${DATE})?`;

/** `[14/06/2027, 17:48] Rhys:`, `23/03/2027, 4:05 pm - Wei:`, `Dana (10:32 AM):` */
export const INLINE_TIMESTAMP = regex`
  ^(?:\[${SENT_TIME}\]|${DATE},? ${CLOCK}(?= (?:- )?[^:${TIME_MASKS}]{1,40}:)
  |[^:,${TIME_MASKS}]{1,40}(?:, )?[(\[]${SENT_TIME}[)\]]:)`;

/** `17:32 小艾 哈啰`: a LINE export, when it follows a past date. */
export const LEADING_TIMESTAMP = regex`^${CLOCK}(?=\t[^\t]{1,24}\t| [${HAN}]{1,6} \S)`;

/** `Dana Lee  9:14 AM`, `快手HR 2027/04/15 15:02`, `Ansel, [21.01.2027 18:02]`, `Today 12:41` */
export const TIMESTAMP_LINE = regex`^(?<sender>[^${TIME_MASKS}]{0,70}?)[ ,(\[·-]*${SENT_TIME}[ \])✓✔-]*$`;

/** `9:41 5G 87%` */
export const STATUS_BAR_LINE = regex`
  ^(?:中国.{2} )?${CLOCK}(?:[^a-z${HAN}${TIME_MASKS}]|[345]G|LTE|wi-?fi|\b[a-z]{1,3}\b){0,20}$`;

/** `OCT 11`, `----- 2027-09-06 -----` */
export const DAY_SEPARATOR_LINE = regex`^[-_=─ \[]*${DATE}[-_=─ \]]*$`;

/** `Dana sent the following message at`, `Read` */
export const GENERATED_SENDER_TEXT = regex`sent the following|^(?:read|seen|delivered|sent|edited)$`;

/** Shows that the words before a time are a statement, not the name of a sender. */
export const NOT_A_SENDER = regex`
  [:?!。]|^\W*\w[.)]|^[-*·] |^[^\w${HAN}]+$|${SCHEDULING_WORDS}|${INTERVIEW_TERMS}(?!官)`;
