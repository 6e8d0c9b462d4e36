type Repair = [pattern: RegExp, replacement: string];

const LINK_REPAIRS: Repair[] = [
  // `https:/zoom.us`, `https:/lzoom.us`, `htips://`, `bttps://`
  [
    /\b[bh][ti]{2}p(?<secure>s?)[:.] ?(?:\/\/+|[lI]\/+|\/(?:I|l(?=www|us\d|zoom|meet|teams|vc\.|app\.))?)/g,
    'http$<secure>://',
  ],
  // `/dm[r7Kp`, `/58203917[/interviewee`
  [/(?<=:\/\/[\w./-]{1,100})\[\/?(?=\w+(?![\w\]]))/g, '/'],
  // `/dm/Qa8DhVéou`
  [/(?<=:\/\/[!-~]{1,300})é/g, '6'],
  // `google.com/url?g=`
  [/(?<=google\.com\/url\?)g=/g, 'q='],
  // `[Join] (https://`: a Markdown link
  [/\]\s\((?=https?:)/g, ']('],
  // `usO2web.zoom.us`
  [/\bus[O0]+(?=\dweb\.)/g, 'us0'],
  // `/j/934182705562pwd=`
  [/(?<=\/(?:j|meet)\/\d+)[27](?=pwd|p=)/g, '?'],
  // `?7pwd=`
  [/\?[27](?=pwd=)/g, '?'],
  // `meet.google.com/hrt-bcxo-Ifa`
  [/(?<=meet\.google\.com\/[a-zI1-]{0,11})[I1]/g, 'l'],
  // `meet.google.com/zuw-enka-Rgs`: a `p` with a remnant of its underline
  [/(?<=meet\.google\.com\/[a-z-]{0,11})R/g, 'p'],
  // `https://c.feishu.cnyi/417926083`
  [/(?<=:\/\/)\S?c\.feishu\.cn[/ijy]{2,4}(?=\d{9})/g, 'vc.feishu.cn/j/'],
  // `teams.microsoft.com/I/meetup-join`
  [/(?<=teams\.microsoft\.com)\/[I1|]?\//g, '/l/'],
  // `/l/meetuR=join`: at the end of a line, the hyphen merges with the underline.
  [/(?<=\/l\/)meetu\S{0,2}\s*join/g, 'meetup-join'],
  // `19%3ameeting ZTgx`: an underline hides an underscore.
  [/(?<=3ameeting) +/g, '_'],
];

const ENGLISH_REPAIRS: Repair[] = [
  // `Could | phone you`
  [/(?<=^|[\s(])\|(?= [a-z]+[ ,]|['’][a-z])/g, 'I'],
  // `Al Engineer`, `Al算法`
  [/\bAl(?= ?\p{Script=Han}| (?:Engineer|Research|Product|Platform|Lab|Scientist)|\/ML)/gu, 'AI'],
  // `Quillstone Al`
  [/(?<=\b(?!Dear|Hello|Thanks)[A-Z][a-z]{3,} ?)Al\b(?![ -][A-Z])/g, 'AI'],
  // `Engineer Il`
  [/(?<=[a-z][ -])[Il]{3}(?![\w'’])/g, 'III'],
  [/(?<=[a-z][ -])[Il]{2}(?![\w'’])/g, 'II'],
  // `Meeting 1D:`
  [/\b[1l]D(?= ?:)/g, 'ID'],
  // `Children’s`: OCR cannot tell the two apostrophes apart.
  [/’/g, "'"],
  // `''Acme''`
  [/''/g, '"'],
  // `<a href=“…”>`
  [/(?<=[a-z]=)[“”「]+|[“”](?= ?>)/g, '"'],
  // `2027/01/1410:00`, `25-08-202710:00`: the space before a `1` can pass for its side bearing.
  [/(?<=\d[/.-](?:20)?\d\d)(?=[01]\d:\d\d)/g, ' '],
  // `07/12/2027,10:18`
  [/(?<=\/\d{2,4}),(?=\d\d?:\d\d)/g, ', '],
  // `2028/O1/06`, `10:3O`
  [/(?<=\d[/:.-])O(?=\d\b)|(?<=\d:\d)O\b/g, '0'],
  // `i0S`
  [/\bi[0o]S\b/g, 'iOS'],
];

const CHINESE_REPAIRS: Repair[] = [
  // `3月 2 0 日`: full-width digits
  [/(?<=\p{Script=Han}[\d ():]{0,30}(?<!\d)\d) (?=\d(?!:?\d))/gu, ''],
  // `苗女士 l 蜀锦银行`
  [/(?<=\p{Script=Han} )[Il](?= ?\p{Script=Han})/gu, '|'],
  // `-**岗位**`
  [/^-(?=\*\*)/gm, '- '],
  // `上午9: 30`, `-19: 40`: a full-width colon
  [/(?<=\p{Script=Han}[\d ().:-]{0,30}\d) ?: (?=[0-5]\d(?![\d:]| ?分钟))/gu, ':'],
  // `14:00一15:00`, `一一一`
  [/(?<=\d ?)一(?= ?\d)|(?<=\p{Script=Han}{2} )一(?= \p{Script=Han}{2})|一{3,}/gu, '—'],
  // `「鹿鸣文化J`
  [/(?<=「[^」\n]{0,30}\p{Script=Han}) ?(?:[J\]](?![a-z])|1 (?!\d))/gu, '」'],
];

function applyRepairs(text: string, repairs: Repair[]): string {
  return repairs.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** A wrapped link is rejoined only when its first line reads as a link. */
export function repairLinks(text: string): string {
  return applyRepairs(text, LINK_REPAIRS);
}

/** Corrects confusions of similar glyphs, where the context admits only one reading. */
export function repairText(text: string): string {
  return applyRepairs(text, [...LINK_REPAIRS, ...ENGLISH_REPAIRS, ...CHINESE_REPAIRS]);
}
