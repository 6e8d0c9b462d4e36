type Repair = [pattern: RegExp, replacement: string];

/** Confusions of similar glyphs, where the context admits only one reading. */
const REPAIRS: Repair[] = [
  // `https:/zoom.us`
  [/\b(?<scheme>https?): ?\/+/g, '$<scheme>://'],
  // `usO2web.zoom.us`
  [/\bus[O0]+(?=\dweb\.)/g, 'us0'],
  // `/j/934182705562pwd=`
  [/(?<=\/(?:j|meet)\/\d+)[27](?=pwd|p=)/g, '?'],
  // `meet.google.com/hrt-bcxo-Ifa`
  [/(?<=meet\.google\.com\/[a-zI1-]{0,11})[I1]/g, 'l'],
  // `「鹿鸣文化J`
  [/(?<=「[^」]*\p{Script=Han}) ?[J\]]/gu, '」'],
  // `ve.feishu.cn`
  [/\bve(?=\.(?:feishu|larksuite)\.)/g, 'vc'],
  // `teams.microsoft.com/I/meetup-join`
  [/\/[I1|]?\/(?=meetup-join)/g, '/l/'],
  // `Could | phone you`
  [/(?<=^|[\s(])\|(?= [a-z]+[ ,]|['’][a-z])/g, 'I'],
  // `Al Engineer`, `Al算法`
  [/\bAl(?= ?\p{Script=Han}| (?:Engineer|Research|Product|Platform|Lab|Scientist)|\/ML)/gu, 'AI'],
  // `Engineer Il`
  [/(?<=[a-z] )[Il]{3}(?![\w'’])/g, 'III'],
  [/(?<=[a-z] )[Il]{2}(?![\w'’])/g, 'II'],
  // `Meeting 1D:`
  [/\b[1l]D(?= ?:)/g, 'ID'],
  // `14:00一15:00`, `一一一`
  [/(?<=\d ?)一(?= ?\d)|一{3,}/g, '—'],
  // `Zoomo`, for `Zoom。`
  [/(?<=Zoom|Teams|Meet)o\b/g, '。'],
  // `i0S`
  [/\bi0S\b/g, 'iOS'],
];

export function repairText(text: string): string {
  return REPAIRS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
