import type { SourceSpan } from '../../../../contract';
import {
  CHINESE_INDUSTRY_WORDS,
  CHINESE_ORGANIZATION_TYPES,
  WELL_KNOWN_EMPLOYERS,
} from '../fields/company/chineseCompanyTerms';
import { CITY_NAMES } from '../fields/company/locationTerms';
import { CHINESE_TITLE_PREFIXES } from '../fields/position/chineseTitleTerms';
import {
  findMatches,
  HAN,
  HAN_CHARACTER,
  isFollowedBy,
  isPrecededBy,
  regex,
  type PatternMatch,
} from '../text/patterns';
import { areOverlapping, BOUNDARY_MASK, createSpan, maskSpans, sliceSpan } from '../text/spans';
import * as terms from './chineseTerms';
import { tagChineseWords } from './dictionaries';
import type { PhraseSpan } from './findPhrases';

/** `面试`, `2028届`, `2027年度` */
const BOUNDARY_TERM = regex`
  ${terms.BOUNDARY_TERMS}|\d{2,4} ?(?:届|年度?)(?:[春秋]季|[上下]半年)?|20\d\d
  |(?<=我们的?)客户(?![经服成])|负责(?!人)|宣讲会|双选会|招聘会|会议(?!中心|策划|服务|销售)|第.次
  |招聘(?!专员|经理|主管|助理|顾问|总监|专家|实习生|岗)`;

/** Names and titles that contain a function word: `去哪儿`, `约雇助理员`, `【安心到家】` */
const PROTECTED_TERM = regex`
  ${[...WELL_KNOWN_EMPLOYERS, ...CHINESE_TITLE_PREFIXES]}|(?<=[["@])[${HAN}]{2,6}(?=[\]" ])`;
const HAN_RUN = regex`[${HAN}]{1,60}`;
const MAX_RUN_COUNT = 400;
const MAX_PHRASE_LENGTH = 40;

/** What follows the first or second character of a two-character brand: `‹和›润医药` */
const BRAND_REMAINDER = regex`
  [${HAN}]?${[...CHINESE_INDUSTRY_WORDS, ...CHINESE_ORGANIZATION_TYPES]}(?<!公司)`;

/** What a name directly follows: `我是‹和›颐体检` */
const NAME_OPENER = regex`[我里边]是|[["@]|(?:^|[^${HAN}])(?:北京|上海|深圳|${CITY_NAMES})市?`;

/** `Java开发工程师`, `星槎智航(深圳)科技有限公司` */
const PHRASE = regex`
  (?<![a-z])(?:[${HAN}a-z\d+#&]|(?<=[a-z+])[./](?=[a-z])|\([${HAN}]{2,4}\)(?=[${HAN}]{0,10}公司)){2,}
  (?<![a-z](?= ?[a-z]))`;

/** A word that only ends a name, so that a verb after it starts the predicate: `总监‹临时›出差` */
const FINAL_WORD = regex`[师员岗]|经理|主管|总监|助理|顾问|专家|实习生|有限公司`;

/** `接到`, `发给`: a verb with a complement is never part of a name. */
const VERB_COMPLEMENT = /[到了过给去于完]$/;
const PREDICATE_TAG = /^(?:[dpcft]|v|zg)$/;

/** `想和您‹探讨›`, `过来‹做›` */
const BEFORE_VERB = /[与和跟约请找][你您]|[过前]来|嚟/;

/** `鲜‹到›家超市`: a clause does not start with one character and a particle before a trade word. */
const CLAUSE_FIRST_CHARACTER = regex`
  (?:^|[ :|\]["@])(?![${terms.BOUNDARY_CHARACTERS}${terms.COMMON_VERB_CHARACTERS}])[${HAN}]`;

function startsBrand(text: string, span: SourceSpan): boolean {
  return (
    isFollowedBy(text, span.endIndex, BRAND_REMAINDER) ||
    isPrecededBy(text, span.startIndex, NAME_OPENER)
  );
}

function isInsideBrand(text: string, span: SourceSpan): boolean {
  return (
    isFollowedBy(text, span.endIndex, BRAND_REMAINDER) &&
    isPrecededBy(text, span.startIndex, CLAUSE_FIRST_CHARACTER)
  );
}

function isFunctionWord(text: string, span: SourceSpan, tag: string): boolean {
  const word = sliceSpan(text, span);
  if (PREDICATE_TAG.test(tag) && isPrecededBy(text, span.startIndex, FINAL_WORD)) {
    return true;
  }
  if (word.length > 1) {
    return (
      (terms.FUNCTION_WORD_TAGS.includes(tag) || (tag === 'v' && VERB_COMPLEMENT.test(word))) &&
      !CHINESE_INDUSTRY_WORDS.includes(word) &&
      !startsBrand(text, span)
    );
  }
  return (
    terms.BOUNDARY_CHARACTERS.includes(word) &&
    !isInsideBrand(text, span) &&
    !(terms.BRAND_CHARACTERS.includes(word) && startsBrand(text, span))
  );
}

/** `contentText` is `text` with its boundary terms masked. */
function findFunctionWords(text: string, contentText: string): { span: SourceSpan }[] {
  return findMatches(HAN_RUN, contentText, MAX_RUN_COUNT).flatMap(run => {
    let endIndex = run.span.startIndex;
    return tagChineseWords(run.value).flatMap(({ word, tag }) => {
      const span = createSpan(endIndex, word.length);
      endIndex = span.endIndex;
      return isFunctionWord(text, span, tag) ? { span } : [];
    });
  });
}

function getLeadingVerbLength(text: string, { value, span }: PatternMatch): number {
  const isVerbExpected = isPrecededBy(text, span.startIndex, BEFORE_VERB);
  if (!isVerbExpected && !terms.COMMON_VERB_CHARACTERS.includes(value[0])) {
    return 0;
  }
  const [{ word, tag }, nextWord] = tagChineseWords(value);
  if (
    isVerbExpected &&
    nextWord &&
    (tag.startsWith('v') || terms.CONVERSATION_VERBS.includes(word)) &&
    !CHINESE_TITLE_PREFIXES.includes(word)
  ) {
    return word.length;
  }
  // In `‹聊›抗体研究员` a whole word follows the verb; in a brand another single character does.
  return terms.COMMON_VERB_CHARACTERS.includes(word) &&
    word.length === 1 &&
    nextWord.word.length > 1
    ? 1
    : 0;
}

/** Chinese has no capitals, so a phrase is what remains between particles, verbs and punctuation. */
export function findChinesePhrases(text: string): PhraseSpan[] {
  const protectedTerms = findMatches(PROTECTED_TERM, text);
  const contentText = maskSpans(
    text,
    findMatches(BOUNDARY_TERM, text, MAX_RUN_COUNT),
    BOUNDARY_MASK,
  );
  const functionWords = findFunctionWords(text, contentText).filter(
    ({ span }) => !protectedTerms.some(term => areOverlapping(term.span, span)),
  );
  return findMatches(PHRASE, maskSpans(contentText, functionWords, BOUNDARY_MASK), MAX_RUN_COUNT)
    .filter(({ value }) => HAN_CHARACTER.test(value) && value.length <= MAX_PHRASE_LENGTH)
    .map(match => ({
      span: {
        ...match.span,
        startIndex: match.span.startIndex + getLeadingVerbLength(text, match),
      },
      isLowercase: false,
    }));
}
