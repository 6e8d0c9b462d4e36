import { isAgentNoun, isGivenName, isProperNoun } from '../../phrases/dictionaries';
import { matchesEntirely, regex } from '../../text/patterns';
import { CHINESE_TITLE_HEADS } from './chineseTitleTerms';
import { DEPENDENT_HEADS, ENGLISH_TITLE_HEADS, JOB_NOUNS } from './englishTitleTerms';

export const JOB_NOUN = regex`${JOB_NOUNS}`;
export const ENGLISH_TITLE_HEAD = regex`${ENGLISH_TITLE_HEADS}|[a-z]{3}(?:ologist|ician)\b`;

/** The lookbehind rejects ordinary words with the ending of a title: 重工, 人员. */
export const CHINESE_TITLE_HEAD = regex`
  ${CHINESE_TITLE_HEADS}(?<![重化精建员理施加人分]工|工作人员|[试考]官|[成会党全学]员|[到上在该本此]岗)`;

/** `Software Engineer II`, `Head of Payments`, `Chef de Partie`, `后端开发工程师` */
const JOB_TITLE = regex`
  (?<!\w\.|& (?=partner))${ENGLISH_TITLE_HEAD}
  (?:[ -](?:[iv]{1,3}|\d|sr\.?|jr\.?|program(?:me)?|scheme)$
  | (?:of|in|de|for) |$)
  |${CHINESE_TITLE_HEAD}$`;
const DEPENDENT_HEAD = regex`${DEPENDENT_HEADS}`;

export function isJobTitle(text: string): boolean {
  return JOB_TITLE.test(text) && !matchesEntirely(text, DEPENDENT_HEAD);
}

/** `Working Student Finance`: the field follows the head word, as in German and Indian usage. */
const TITLE_WITH_FIELD = regex`\S ${ENGLISH_TITLE_HEAD} `;

export function hasInnerTitleHead(text: string): boolean {
  return TITLE_WITH_FIELD.test(text);
}

/** `Kiln Setter`: an unlisted title, as opposed to the person `Dana Walker` */
export function endsWithAgentNoun(text: string): boolean {
  const [firstWord, ...laterWords] = text.split(' ');
  return (
    /^[A-Z]/.test(firstWord) &&
    isAgentNoun(laterWords.at(-1) ?? '') &&
    !isProperNoun(firstWord) &&
    !isGivenName(firstWord)
  );
}
