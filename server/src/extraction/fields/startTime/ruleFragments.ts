import { regex } from '../../text/patterns';
import { CLOCK_MASK, DATE_MASK, TIME_MASKS, ZONE_MASK } from '../../text/spans';

/** A character of the same clause that does not belong to another time. */
export const IN_SLOT_CLAUSE = `[^.!?;。\\n,()${CLOCK_MASK}]`;

/** The rest of a time expression: ` (ET)`, ` on Friday`, `下午` */
export const TIME_TAIL = regex`(?:[ ${TIME_MASKS}]|\(${ZONE_MASK}+\)?|[上下]午| at | on ){0,60}`;

/** Between a keyword and its time: `: `, ` for Friday at ` */
export const TIME_HEAD = regex`(?:[ :${DATE_MASK}${ZONE_MASK}]|\b(?:at|on|the|for)\b){0,50}`;

/** From the keyword of a heading to the value on the next line: `时间:⏎`, ` time⏎Date: ` */
export const HEADING_END = regex`(?:时间| time)?[\]:]?\n\n?.{0,8}`;
