import { parse as parseHostname } from 'tldts';
import type { Invitation } from '../../invitation';
import { getAcronym, normalizeName } from '../../phrases/areSameName';
import { isEnglishWord } from '../../phrases/dictionaries';
import { WEIGHT } from '../../ranking/contextRules';
import { findMatches } from '../../text/patterns';
import { PERSONAL_MAIL_DOMAINS, SERVICE_SUBDOMAINS, VENDORS } from './englishCompanyTerms';

/** `acme.co.uk` in a signature, which is not a link */
const BARE_DOMAIN = /\b[a-z\d-]{3,40}\.(?:com|org|net|co)(?:\.[a-z]{2})?\b/;

const MIN_MATCH_LENGTH = 4;

/** `acme` from `dana@acme.com` and from `acme.zoom.us` */
export function listDomainLabels({ webLinks, emailLinks, maskedText }: Invitation): string[] {
  const bareDomains = findMatches(BARE_DOMAIN, maskedText).map(({ value }) => value);
  return [...[...webLinks, ...emailLinks].map(({ url }) => url), ...bareDomains]
    .flatMap(url => {
      const { domainWithoutSuffix, subdomain } = parseHostname(url);
      const tenantLabels = (subdomain ?? '')
        .split('.')
        .filter(label => !SERVICE_SUBDOMAINS.includes(label));
      return [domainWithoutSuffix ?? '', ...tenantLabels];
    })
    .filter(label => !PERSONAL_MAIL_DOMAINS.includes(label) && !VENDORS.includes(label))
    .map(normalizeName);
}

/** Evidence that `name` owns one of the domains. A domain often shortens the name or adds to it. */
export function getDomainWeight(name: string, domainLabels: string[]): number {
  const key = normalizeName(name);
  const spellings = [key, normalizeName(name.replace('&', 'and')), getAcronym(name)];
  if (domainLabels.some(label => spellings.includes(label))) {
    return WEIGHT.good;
  }
  const nameWords = name.split(' ');
  const brand = normalizeName(nameWords.slice(0, isEnglishWord(nameWords[0]) ? 2 : 1).join(''));
  const isPartialMatch = domainLabels.some(
    label =>
      Math.min(label.length, brand.length) >= MIN_MATCH_LENGTH &&
      (key.startsWith(label) || label.startsWith(brand) || label.endsWith(key)),
  );
  return isPartialMatch ? WEIGHT.medium : WEIGHT.none;
}
