import { LinkifyIt } from 'linkify-it';
import type { SourceSpan } from '../../../../contract';
import { findMatches, regex } from './patterns';
import { createSpan } from './spans';

export interface Link {
  /** Has a scheme, which is `mailto:` for an e-mail address. Redirects are unwrapped. */
  url: string;
  span: SourceSpan;
}

const linkify = new LinkifyIt({ fuzzyLink: true }).tlds(['aws', 'app', 'example', 'jobs'], true);

/** Chinese text follows a link without a space, so a link is sought in runs of ASCII only. */
const DOTTED_ASCII_RUN = /(?<![!#-;=?-{}~])(?=[!#-;=?-{}~]*\.[a-z]{2})[!#-;=?-{}~]+/i;

/** `Zoom:` in `Zoom:zoom.us/j/1`, and punctuation that Chinese text puts before a link */
const LINK_PREFIX = /^(?:.*?(?=https?:\/\/)|[\w-]*[:,(]+)/i;
const TRAILING_PUNCTUATION = /[#,.;:!?(]{1,4}$/;

/** `parcel.io`: without a scheme, `www.` or a path, a domain is more often a company name. */
const BARE_DOMAIN = /^(?!www\.)[^/@]+$/i;

/** `https://urldefense.com/v3/__https://zoom.us/j/1__;!!abc$` */
const PROOFPOINT_V3_URL = /^https:\/\/urldefense\.(?:com|us)\/v3\/__(?<target>.+?)__;/;

/** `https://urldefense.proofpoint.com/v2/url?u=https-3A__zoom.us_j_1&d=…` */
const PROOFPOINT_V2_URL = /^https:\/\/urldefense\.proofpoint\.com\/v2\/url\?u=(?<target>[^&]+)/;

/** `https://eur01.safelinks.protection.outlook.com/?url=…`, `https://www.google.com/url?q=…` */
const QUERY_REDIRECT_URL = regex`
  ^https://(?:[\w.]+\.safelinks\.protection\.[\w.]+/
  |(?:www\.)?google\.[\w.]+/url|www\.linkedin\.com/(?:redir|safety))`;

function getRedirectTarget(url: string): string | null | undefined {
  if (QUERY_REDIRECT_URL.test(url)) {
    const query = new URLSearchParams(url.slice(url.indexOf('?')));
    return query.get('url') ?? query.get('q');
  }
  const encodedTarget = PROOFPOINT_V2_URL.exec(url)?.groups?.target;
  if (encodedTarget) {
    const query = `u=${encodedTarget.replaceAll('-', '%').replaceAll('_', '/')}`;
    return new URLSearchParams(query).get('u');
  }
  return PROOFPOINT_V3_URL.exec(url)?.groups?.target.replace(/:\/(?!\/)/, '://');
}

function unwrapRedirect(url: string): string {
  const target = getRedirectTarget(url);
  return target && /^https?:\/\//.test(target) ? unwrapRedirect(target) : url;
}

export function findLinks(sourceText: string): Link[] {
  return findMatches(DOTTED_ASCII_RUN, sourceText).flatMap(run => {
    const linkText = run.value.replace(LINK_PREFIX, '');
    const offset = run.span.endIndex - linkText.length;
    return (linkify.match(linkText) ?? [])
      .filter(match => !BARE_DOMAIN.test(match.raw))
      .map(({ raw, schema, index, url }) => {
        const writtenUrl = raw.replace(TRAILING_PUNCTUATION, '');
        const webUrl = schema === '' ? `https://${writtenUrl}` : writtenUrl;
        return {
          url: schema === 'mailto:' ? url : unwrapRedirect(webUrl),
          span: createSpan(offset + index, writtenUrl.length),
        };
      });
  });
}
