import {
  isNounPhrase,
  isEnglishWord,
  isGivenName,
  startsWithOrdinaryWord,
} from '../../phrases/dictionaries';
import { isLabel } from '../../text/labels';
import { HAN_CHARACTER, matchesEntirely, regex } from '../../text/patterns';
import {
  CHINESE_TITLE_HEAD,
  ENGLISH_TITLE_HEAD,
  endsWithAgentNoun,
  hasInnerTitleHead,
  isJobTitle,
} from '../position/jobTitles';
import { isCityOrCountry } from '../timeZone/zoneNames';
import * as chinese from './chineseCompanyTerms';
import * as english from './englishCompanyTerms';
import { CITY_NAMES } from './locationTerms';

/** What a phrase looks like without its context. */
export type NameForm =
  | 'legal' // Acme Ltd, 青梧科技有限公司
  | 'trade' // Acme Robotics, 青梧科技
  | 'brand' // Magpie & Flint, Rooikat Creative, 琼翼地服
  | 'unknown' // Ternwell, 潮集
  | 'vendor' // Zoom, 猎聘
  | 'person' // Shawna Kuehl, 池一诺
  | 'givenName' // Svenja, which may also be a brand
  | 'title' // Data Engineer
  | 'location' // Chennai
  | 'ordinary' // 事项, 青藤
  | 'prose' // 预计
  | 'generic'; // Human Resources, 公司

/** `交易‹中心›`, `检验‹所›`; not the department `研发中心`, nor the start of `院长` or `社区` */
export const INSTITUTION_ENDING = regex`
  (?<!研发|技术|运营|营销|客服|数据|招聘|产品|设计)中心|管理处
  |(?<![总分本])[所院馆厂局社](?![长员工区群会交务有])`;

const LEGAL_NAME = regex`
  ^pt \S|. ${english.LEGAL_SUFFIXES}\.?$|.{2}${chinese.CHINESE_ORGANIZATION_TYPES}$`;

function listNumberForms(noun: string): string[] {
  return [noun, `${noun}s`.replace(/(?<![aeo])ys$/, 'ies')];
}

/** `Bakery`, `Bakeries` */
const ORGANIZATION_WORD = regex`${english.ORGANIZATION_WORDS.flatMap(listNumberForms)}`;

/** `‹Bureau of› Reclamation`, `‹Studio› Marelle` */
const LEADING_ORGANIZATION_WORD = regex`
  (?:${ORGANIZATION_WORD}|department|office|board|town|state|port|church|diocese) (?:of|for)\b
  |(?:studio|hotel|caf[eé]|restaurant|maison|atelier|banco|banque|groupe|grupo|clinique
  |trattoria|club) \S`;

const TRADE_NAME = regex`
  . ${ORGANIZATION_WORD}|^${LEADING_ORGANIZATION_WORD}
  |. [a-z]{3,}(?:ics|ologies|tech|ware|works|ables|devices)$
  |.{2}${chinese.CHINESE_INDUSTRY_WORDS}(?:$|(?=..$(?<!${CHINESE_TITLE_HEAD})))
  |.{3}${INSTITUTION_ENDING}$
  |^${[...english.WELL_KNOWN_EMPLOYERS, ...chinese.WELL_KNOWN_EMPLOYERS]}`;

/** `宠物美容`: two industry words without a brand */
const LINE_OF_BUSINESS = regex`${chinese.CHINESE_INDUSTRY_WORDS}{2}`;

/** `Guest Services`, `Asset Management` */
const DEPARTMENT_LIKE_NAME = regex`
  ^\w+ (?:services?|management|engineering|finance|security|legal|practice|resources
  |communications|travel)$`;

/** `Magpie & Flint`, `BrightPath` */
const BRAND_SPELLING = /[&+]|(?<!\bMa?)[a-z][A-Z]/;

const CHINESE_SITE_SUFFIX = /(?:总部|办公室|团队|地区|基地|[站场])$/;
const LEADING_RANK = /^(?:[AS]?VP|Professor|Prof|Director|Manager|Head|Lead|Chief|Asst\.?)(?: |$)/;
const INITIAL = /^[A-Z]\.$/;

const VENDOR_NAME = regex`
  ${[...english.VENDORS, ...chinese.CHINESE_VENDORS]}
  (?:,? ${english.LEGAL_SUFFIXES}\.?| (?:ai|app|rooms?|workplace|for)\b.*)?`;

const GENERIC_WORD = regex`
  ${[...english.GENERIC_NAME_WORDS, ...english.LEGAL_SUFFIXES]}\.?
  |${[...chinese.CHINESE_GENERIC_NAMES, ...chinese.CHINESE_ORGANIZATION_TYPES, ...chinese.CHINESE_INDUSTRY_WORDS]}`;

/** `704118BR`, `12F`, `12位` */
const QUANTITY_OR_CODE =
  /\d{4}|\d[a-z]+\d|\d[fk]$|\d[位个名份人分张号组]|^[位个套张本]|^L\d\b|姓名/i;

const MAX_PERSON_NAME_PARTS = 3;
const MAX_CHINESE_BRAND_LENGTH = 7;

function isLocationName(name: string): boolean {
  return isCityOrCountry(name) || CITY_NAMES.includes(name.toLowerCase());
}

function isGenericName(name: string): boolean {
  const isGenericWord = (word: string) =>
    matchesEntirely(word, GENERIC_WORD) || (word !== name && isLocationName(word));
  return (
    name.length < 2 ||
    QUANTITY_OR_CODE.test(name) ||
    isLabel(name) ||
    matchesEntirely(name, ORGANIZATION_WORD) ||
    name.split(' ').every(isGenericWord)
  );
}

function getChineseNameForm(name: string): NameForm {
  if (TRADE_NAME.test(name)) {
    return matchesEntirely(name, LINE_OF_BUSINESS) ? 'ordinary' : 'trade';
  }
  if (isJobTitle(name)) {
    return 'title';
  }
  const startsAsProse = startsWithOrdinaryWord(name);
  if (startsAsProse && name.length === 2) {
    return isNounPhrase(name) ? 'ordinary' : 'prose';
  }
  if (name.length <= MAX_PERSON_NAME_PARTS) {
    return chinese.CHINESE_SURNAMES.includes(name[0]) ? 'person' : 'unknown';
  }
  if (name.length > MAX_CHINESE_BRAND_LENGTH) {
    return 'prose';
  }
  if (startsAsProse && !isNounPhrase(name)) {
    return 'ordinary';
  }
  return startsAsProse || !isNounPhrase(name) ? 'unknown' : 'brand';
}

/** Surnames that are also words are short (Lee, Finch); the words for a trade are longer. */
function isTradeWord(word: string): boolean {
  return word.length > 5 && isEnglishWord(word) && !/(?:er|or|on|man)$/i.test(word);
}

function getLatinNameForm(name: string): NameForm {
  const [firstWord, ...laterWords] = name.split(' ');
  const startsAsProse = isEnglishWord(firstWord);
  if (isJobTitle(name) || matchesEntirely(name, ENGLISH_TITLE_HEAD) || LEADING_RANK.test(name)) {
    return 'title';
  }
  if (TRADE_NAME.test(name) && !(startsAsProse && DEPARTMENT_LIKE_NAME.test(name))) {
    return 'trade';
  }
  if ((startsAsProse && hasInnerTitleHead(name)) || endsWithAgentNoun(name)) {
    return 'title';
  }
  if (BRAND_SPELLING.test(name)) {
    return 'brand';
  }
  const isPerson =
    laterWords.length > 0 &&
    laterWords.length < MAX_PERSON_NAME_PARTS &&
    !laterWords.some(isTradeWord) &&
    (isGivenName(firstWord) || INITIAL.test(firstWord)) &&
    !(startsAsProse && laterWords.every(isEnglishWord));
  if (isPerson) {
    return 'person';
  }
  if (laterWords.length > 0) {
    return startsAsProse || laterWords.some(word => isEnglishWord(word.replace(/s$/, '')))
      ? 'brand'
      : 'unknown';
  }
  return !startsAsProse && isGivenName(name) ? 'givenName' : 'unknown';
}

export function getNameForm(name: string): NameForm {
  if (isGenericName(name)) {
    return 'generic';
  }
  if (matchesEntirely(name, VENDOR_NAME)) {
    return 'vendor';
  }
  if (LEGAL_NAME.test(name)) {
    return 'legal';
  }
  if (isLocationName(name.replace(CHINESE_SITE_SUFFIX, ''))) {
    return 'location';
  }
  return HAN_CHARACTER.test(name) ? getChineseNameForm(name) : getLatinNameForm(name);
}

export function isOrganizationForm(form: NameForm): boolean {
  return form === 'legal' || form === 'trade';
}
