import { regex } from '../../text/patterns';
import { ACCEPTANCE_TERMS, COUNTER_PROPOSAL_TERMS, UNAVAILABLE_TERMS } from './startTerms';

/** Times that lie further apart are not a proposal and its answer. */
const MAX_GAP_LINE_COUNT = 7;

const REPLY_PATTERNS = {
  /** `⏎sorry I'm working then` */
  refusal: regex`
    \n(?=.{0,100}$)(?!.*(?:\b(?:if|should|we)\b|[如若请])).{0,60}
    ${[...UNAVAILABLE_TERMS, ...COUNTER_PROPOSAL_TERMS]}`,
  /** `⏎… Could we do Wednesday?⏎` */
  question: regex`\n.{0,300}\b(?:could|can) (?:we|i) (?:do|make|come)\b.{0,100}\?\n(?!\n)`,
  /** `⏎ok you're on for ‹…›` */
  acceptance: regex`\n(?:${ACCEPTANCE_TERMS}(?! news)|(?:行|可以)[, ]).{0,60}(?![^])`,
};

/** Tells whether `gap`, the text between two times, makes the second one the answer to the first. */
export function containsReply(gap: string): boolean {
  return (
    gap.split(/\n+/).length <= MAX_GAP_LINE_COUNT &&
    Object.values(REPLY_PATTERNS).some(pattern => pattern.test(gap))
  );
}
