import legalSuffixes from './legalSuffixes.json';

/** Matches ", Inc." and " Co., Ltd.", but not the end of "Cisco". */
const LATIN_SUFFIX_PATTERN = new RegExp(`(?:[\\s,.&]+(?:${legalSuffixes.latin.join('|')}))+$`);

/** Matches "股份有限公司". */
const CHINESE_SUFFIX_PATTERN = new RegExp(`(?:${legalSuffixes.chinese.join('|')})+$`);

/** Matches the registered region in "青禾科技(上海)有限公司" and "Acme (UK) Ltd". */
const PARENTHESIZED_PATTERN = /\([^)]*\)/g;

const SEPARATOR_PATTERN = /[\s,'’-]/g;

/** Equal for two spellings of one company that differ in case, punctuation or legal suffix. */
export function getCompanyKey(company: string): string {
  const normalizedName = company.normalize('NFKC').toLowerCase().replaceAll('.', '');
  const key = normalizedName
    .replace(PARENTHESIZED_PATTERN, '')
    .trim()
    .replace(LATIN_SUFFIX_PATTERN, '')
    .replace(CHINESE_SUFFIX_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '');
  return key || normalizedName;
}
