import { compile } from 'html-to-text';

/** `<p class="intro">`, `</td>` */
const HTML_TAG = /<\/?(?:a|b|body|br|div|h[1-6]|html|li|p|span|strong|table|td)(?:\s[^<>]*|\/)?>/i;

/** `[Join](https://zoom.us/j/1)` */
const MARKDOWN_LINK = /\[(?<title>[^[\]\n]{1,200})\]\((?<url>https?:[^\s()]+)\)/g;

/** `<https://zoom.us/j/1|Join>` */
const SLACK_LINK = /<(?<url>https?:[^\s<>|]+)\|(?<title>[^<>\n]+)>/g;

/** `**Acme**`, `_Acme_` */
const EMPHASIS =
  /(?<![\w*/=-])(?<marker>\*{1,3}|(?<!\S)_{1,2}|`)(?<content>[^\s*_`][^*_`\n]{0,200})\k<marker>(?!\w)/g;

/** `## Details` */
const HEADING_MARKER = /^#{1,6} +/gm;

const MAX_HTML_DEPTH = 60;
const HEADING_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    { selector: 'a', options: { linkBrackets: ['<', '>'], hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'tr', format: 'block' },
    { selector: 'td', format: 'inlineSurround', options: { prefix: ' | ' } },
    { selector: 'th', format: 'inlineSurround', options: { prefix: ' | ' } },
    ...HEADING_SELECTORS.map(selector => ({ selector, options: { uppercase: false } })),
  ],
});

/** Reduces HTML, Markdown and chat markup to plain text. A link becomes `title <url>`. */
export function convertMarkup(text: string): string {
  return (HTML_TAG.test(text) ? convertHtml(text) : text)
    .replace(MARKDOWN_LINK, '$<title> <$<url>>')
    .replace(SLACK_LINK, '$<title> <$<url>>')
    .replace(EMPHASIS, '$<content>')
    .replace(HEADING_MARKER, '')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&amp;', '&');
}
