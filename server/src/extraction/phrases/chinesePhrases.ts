import { Jieba } from '@node-rs/jieba';
import { dict } from '@node-rs/jieba/dict.js';
import {
  CHINESE_INDUSTRY_WORDS,
  CHINESE_ORGANIZATION_TYPES,
  WELL_KNOWN_EMPLOYERS,
} from '../fields/company/chineseCompanyTerms';
import { findMatches, HAN, HAN_CHARACTER, isFollowedBy, regex } from '../text/patterns';
import { areOverlapping, BOUNDARY_MASK, createSpan, maskSpans } from '../text/spans';
import * as terms from './chineseTerms';
import type { PhraseSpan } from './findPhrases';

const jieba = Jieba.withDict(dict);

/** `面试`, `2028届`, `2027年度` */
const BOUNDARY_TERM = regex`${terms.BOUNDARY_TERMS}|(?:20)?\d\d ?(?:届|年度?)(?:[春秋]季|[上下]半年)?|20\d\d|负责(?!人)`;
const WELL_KNOWN_EMPLOYER = regex`${WELL_KNOWN_EMPLOYERS}`;
const HAN_RUN = regex`[${HAN}]{1,60}`;
const MAX_RUN_COUNT = 400;

/** What follows the first or second character of a two-character brand: `‹和›润医药` */
const BRAND_REMAINDER = regex`[${HAN}]?${[...CHINESE_INDUSTRY_WORDS, ...CHINESE_ORGANIZATION_TYPES]}(?<!公司)`;

/** `Java开发工程师`, `星槎智航(深圳)科技有限公司` */
const PHRASE = regex`
  (?:[${HAN}a-z\d+#&]|(?<=[a-z+])[./](?=[a-z])|\([${HAN}]{2,4}\)(?=[${HAN}]{0,10}公司)){2,40}`;

function findFunctionWords(text: string) {
  return findMatches(HAN_RUN, text, MAX_RUN_COUNT).flatMap(run => {
    let endIndex = run.span.startIndex;
    return jieba.tag(run.value, false).flatMap(({ word, tag }) => {
      const span = createSpan(endIndex, word.length);
      endIndex = span.endIndex;
      const isBrandCharacter =
        terms.BRAND_CHARACTERS.includes(word) && isFollowedBy(text, endIndex, BRAND_REMAINDER);
      const isFunctionWord =
        word.length === 1
          ? terms.BOUNDARY_CHARACTERS.includes(word) && !isBrandCharacter
          : terms.FUNCTION_WORD_TAGS.includes(tag) &&
            !isFollowedBy(text, endIndex, BRAND_REMAINDER);
      return isFunctionWord ? { span } : [];
    });
  });
}

/** Chinese has no capitals, so a phrase is what remains between function words and punctuation. */
export function findChinesePhrases(text: string): PhraseSpan[] {
  const employers = findMatches(WELL_KNOWN_EMPLOYER, text);
  const contentText = maskSpans(
    text,
    findMatches(BOUNDARY_TERM, text, MAX_RUN_COUNT),
    BOUNDARY_MASK,
  );
  const functionWords = findFunctionWords(contentText).filter(
    ({ span }) => !employers.some(employer => areOverlapping(employer.span, span)),
  );
  return findMatches(PHRASE, maskSpans(contentText, functionWords, BOUNDARY_MASK), MAX_RUN_COUNT)
    .filter(({ value }) => HAN_CHARACTER.test(value))
    .map(({ span }) => ({ span, isLowercase: false }));
}
