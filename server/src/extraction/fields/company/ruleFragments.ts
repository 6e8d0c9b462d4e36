import { regex } from '../../text/patterns';
import { ROUND_MASK } from '../../text/spans';

export const HIRING_STEP_NOUN = regex`
  \b(?:interview\w*|call|chat|conversation|meeting|screen|round|stage|onsite|visit|discussion|trial
  |schedule|application|appointment|process|journey)|${ROUND_MASK}`;

/** An optional article, or the Indian honorific for a firm. */
export const OPTIONAL_THE = /(?:the |m\/s\.? )?/;

/** Optional spaces, quotation marks and brackets beside a name in Chinese text. */
export const QUOTE = /[ "[\]《》]{0,2}/;
