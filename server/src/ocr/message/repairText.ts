type Repair = [pattern: RegExp, replacement: string];

/** Confusions of similar glyphs, where the context admits only one reading. */
const REPAIRS: Repair[] = [
  // `https:/zoom.us`
  [/\b(?<scheme>https?): ?\/+/g, '$<scheme>://'],
  // `usO2web.zoom.us`
  [/\bus[O0]+(?=\dweb\.)/g, 'us0'],
  // `/j/934182705562pwd=`
  [/(?<=\/j\/\d+)2(?=pwd=)/g, '?'],
  // `teams.microsoft.com/I/meetup-join`
  [/\/[I1|]?\/(?=meetup-join)/g, '/l/'],
  // `Could | phone you`
  [
    /(?<=^|\s)\|(?= (?:am|have|will|would|can|could|was|hope|think|look)\b|['’](?:m|ll|d|ve)\b)/g,
    'I',
  ],
  // `Al Engineer`, `Al算法`
  [/\bAl(?= ?\p{Script=Han}| (?:Engineer|Research|Product|Platform|Lab|Scientist)|\/ML)/gu, 'AI'],
  // `Engineer Il`
  [/(?<=[a-z] )[Il|]{3}(?![\w'’])/g, 'III'],
  [/(?<=[a-z] )[Il|]{2}(?![\w'’])/g, 'II'],
  // `i0S`
  [/\bi0S\b/g, 'iOS'],
];

export function repairText(text: string): string {
  return REPAIRS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
