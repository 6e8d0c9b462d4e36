import type { SourceSpan } from '../../../../../contract';
import { isEnglishWord, isProperNoun, startsWithOrdinaryWord } from '../../phrases/dictionaries';
import { WEIGHT } from '../../ranking/contextRules';
import { HAN, HAN_CHARACTER, isPrecededBy, regex } from '../../text/patterns';
import { sliceSpan } from '../../text/spans';
import { ENGLISH_TITLE_HEAD } from '../position/jobTitles';
import type { NameForm } from './nameForms';

const PROPER_NAME_FORMS: NameForm[] = ['legal', 'trade', 'brand', 'unknown'];

/** `in ‹Fresno›`, `a ‹Swiss› bank`, `after ‹Easter›` */
const BEFORE_OTHER_NOUN = regex`\b(?:in|near|on|an?(?: [a-z]+ed)?|our|before|after|using) `;

/** `Software Engineer, ‹Core Payments›` */
const BEFORE_TITLE_QUALIFIER = regex`${ENGLISH_TITLE_HEAD}(?: [iv]{1,3})?(?:, | \()`;

/** Two characters are far more often a word than a brand. */
export const POSSIBLE_CHINESE_BRAND = regex`^[${HAN}].{2}`;

export function isTitleQualifier(text: string, span: SourceSpan): boolean {
  return (
    sliceSpan(text, span).split(/ & | /).every(isEnglishWord) &&
    isPrecededBy(text, span.startIndex, BEFORE_TITLE_QUALIFIER)
  );
}

/** Chinese has no capitals, so there a proper name also needs a context that suits a company. */
export function isProperName(
  text: string,
  span: SourceSpan,
  form: NameForm,
  contextScore: number,
): boolean {
  const name = sliceSpan(text, span);
  if (!PROPER_NAME_FORMS.includes(form) || isPrecededBy(text, span.startIndex, BEFORE_OTHER_NOUN)) {
    return false;
  }
  if (HAN_CHARACTER.test(name)) {
    return (
      contextScore >= WEIGHT.weak &&
      POSSIBLE_CHINESE_BRAND.test(name) &&
      !startsWithOrdinaryWord(name)
    );
  }
  const isCapitalizedPhrase = name.includes(' ') && name !== name.toLowerCase();
  const hasNameContext = contextScore > 0 && !isTitleQualifier(text, span);
  return (
    name.split(' ').some(isProperNoun) ||
    (isCapitalizedPhrase && (form === 'trade' || hasNameContext))
  );
}
