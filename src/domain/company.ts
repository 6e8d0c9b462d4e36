import suffixes from './companySuffixes.json';

/** Matches " inc" and " co ltd", but not the end of "cisco". */
const LATIN_SUFFIX_PATTERN = new RegExp(`(?: (?:${suffixes.latin.join('|')}))+$`);

/** Matches "信息科技有限公司". */
const CHINESE_SUFFIX_PATTERN = new RegExp(`(?:${suffixes.chinese.join('|')})+$`);

/** Matches the registered region in "青禾科技(上海)有限公司", full stops and apostrophes. */
const IGNORED_PATTERN = /\([^)]*\)|[.'’]/g;

const SEPARATOR_PATTERN = /[\s,&-]+/g;

const CHINESE_NAME_PATTERN = /^[\u4e00-\u9fff]{2,}$/;

/** "Acme Co., Ltd." becomes "acme", and "上海澜图信息科技有限公司" becomes "上海澜图". */
export function normalizeCompany(company: string): string {
  const name = company
    .normalize('NFKC')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
  return name.replace(LATIN_SUFFIX_PATTERN, '').replace(CHINESE_SUFFIX_PATTERN, '') || name;
}

/** A short name omits whole words: "halden" for "halden robotics", "联影" for "上海联影医疗". */
function isShortName(shortName: string, fullName: string): boolean {
  if (!fullName.includes(shortName)) {
    return false;
  }
  // A Chinese word has at least two characters, so "京东" is not short for "京东方".
  return CHINESE_NAME_PATTERN.test(shortName)
    ? fullName.split(shortName).every(omittedText => omittedText.length !== 1)
    : fullName.startsWith(`${shortName} `);
}

/** Both names come from `normalizeCompany`. */
export function isSameCompany(firstName: string, secondName: string): boolean {
  return (
    firstName === secondName ||
    isShortName(firstName, secondName) ||
    isShortName(secondName, firstName)
  );
}
