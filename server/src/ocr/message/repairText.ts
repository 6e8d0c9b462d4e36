type Repair = [pattern: RegExp, replacement: string];

const LINK_REPAIRS: Repair[] = [
  // `https:/zoom.us`, `htips://`, `bttps://`
  [/\b[bh]t[ti]p(?<secure>s?)[:.] ?\/+/g, 'http$<secure>://'],
  // `https://imeeting.dingtalk.com`: a slash is read twice.
  [/(?<=:\/\/)i(?=meet(?:ing)?\.)/g, ''],
  // `/dm[r7Kp`, `/58203917[/interviewee`
  [/(?<=:\/\/[\w./-]{1,100})\[\/?(?=\w+(?![\w\]]))/g, '/'],
  // `google.com/url?g=`
  [/(?<=google\.com\/url\?)g=/g, 'q='],
  // `%3A%?2F`
  [/%\?(?=2F)/g, '%'],
  // `[Join] (https://`: a Markdown link
  [/\]\s\((?=https?:)/g, ']('],
  // `usO2web.zoom.us`
  [/\bus[O0]+(?=\dweb\.)/g, 'us0'],
  // `/j/934182705562pwd=`
  [/(?<=\/(?:j|meet)\/\d+)[27](?=pwd|p=)/g, '?'],
  // `/j/934182705567?pwd=`: a Zoom meeting ID has at most 11 digits.
  [/(?<=zoom\.us\/j\/\d{11}|\.php)[27](?=\?)/g, ''],
  // `?7pwd=`
  [/\?[27](?=pwd=)/g, '?'],
  // `meet.google.com/hrt-bcxo-Ifa`
  [/(?<=meet\.google\.com\/[a-zI1-]{0,11})[I1]/g, 'l'],
  // `ve.feishu.cn`
  [/\bve(?=\.(?:feishu|larksuite)\.)/g, 'vc'],
  // `https://c.feishu.cnyi/417926083`
  [/(?<=:\/\/)\S?c\.feishu\.cn[/ijy]{2,4}(?=\d{9})/g, 'vc.feishu.cn/j/'],
  // `teams.microsoft.com/I/meetup-join`
  [/\/[I1|]?\/(?=meetup-join)/g, '/l/'],
  // `19%3ameeting ZTgx`: an underline hides an underscore.
  [/(?<=19%3ameeting) /g, '_'],
];

const ENGLISH_REPAIRS: Repair[] = [
  // `Could | phone you`
  [/(?<=^|[\s(])\|(?= [a-z]+[ ,]|['’][a-z])/g, 'I'],
  // `Al Engineer`, `Al算法`
  [/\bAl(?= ?\p{Script=Han}| (?:Engineer|Research|Product|Platform|Lab|Scientist)|\/ML)/gu, 'AI'],
  // `Quillstone Al`
  [/(?<=\b(?!Dear|Hello|Thanks)[A-Z][a-z]{3,} ?)Al\b(?![ -][A-Z])/g, 'AI'],
  // `Engineer Il`
  [/(?<=[a-z] )[Il]{3}(?![\w'’])/g, 'III'],
  [/(?<=[a-z] )[Il]{2}(?![\w'’])/g, 'II'],
  // `Meeting 1D:`
  [/\b[1l]D(?= ?:)/g, 'ID'],
  // `Children’s`: OCR cannot tell the two apostrophes apart.
  [/’/g, "'"],
  // `07/12/2027,10:18`
  [/(?<=\/\d{2,4}),(?=\d\d?:\d\d)/g, ', '],
  // `i0S`
  [/\bi0S\b/g, 'iOS'],
];

const CHINESE_REPAIRS: Repair[] = [
  // `3月 2 0 日`: full-width digits
  [/(?<=\p{Script=Han}[\d ():]{0,30}(?<!\d)\d) (?=\d(?!\d))/gu, ''],
  // `2027/01/1410:00`
  [/(?<=\d{4}[/.-]\d\d[/.-]\d\d)(?=\d\d?:\d\d)/g, ' '],
  // `标题;`
  [/(?<=^\p{Script=Han}{2,4} ?);/gmu, ':'],
  // `10;30`, `10;:30`
  [/(?<=\b\d\d?)(?:;:?|:;)(?=[0-5]\d\b)/g, ':'],
  // `上午9: 30`, `-19: 40`: a full-width colon
  [/(?<=\p{Script=Han}[\d ().:-]{0,30}\d) ?: (?=[0-5]\d(?![\d:]| ?分钟))/gu, ':'],
  // `院上6点`, `明院七点`
  [/院(?=上 ?[\d一二三四五六七八九十]+ ?[点:])|(?<=[今明]|周.)院/g, '晚'],
  // `14:00一15:00`, `一一一`
  [/(?<=\d ?)一(?= ?\d)|一{3,}/g, '—'],
  // `「鹿鸣文化J`
  [/(?<=「[^」\n]{0,30}\p{Script=Han}) ?(?:[J\]](?![a-z])|1 (?!\d))/gu, '」'],
  // `T野渡景观」`
  [/(?<![\w「])T(?=\p{Script=Han}+」)/gu, '「'],
  // `下午02:48” 佩珊`: the tab after the time of a chat entry
  [/(?<=^(?:[上下]午)?\d\d?:\d\d) *[“”] */gm, '\t'],
  // `Zoomo`
  [/(?<=Zoom|Teams|Meet)o\b/g, '。'],
  // The model has no `哔`.
  [/哗哩哗哩/g, '哔哩哔哩'],
];

/** Corrects confusions of similar glyphs, where the context admits only one reading. */
export function repairText(text: string): string {
  return [...LINK_REPAIRS, ...ENGLISH_REPAIRS, ...CHINESE_REPAIRS].reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
