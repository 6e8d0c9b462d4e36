import { splitTerms } from '../../text/patterns';

export const STREET_TYPES = splitTerms(`
  street, st, road, rd, avenue, ave, boulevard, blvd, drive, dr, lane, ln, way, place, pl, court, ct,
  parkway, pkwy, highway, hwy, freeway, expressway, terrace, tce, crescent, cres, close, square, sq,
  row, yard, grove, loop, circle, cir, trail, plaza, quay, wharf, parade, pde, pike, turnpike, walk,
  gardens, mews, hill, gate, broadway, esplanade, circuit, crossing, marg, business park,
  industrial estate, industrial park, retail park, trading estate, science park
`);

export const LEADING_STREET_TYPES = splitTerms(`
  route, highway, hwy, county road, rue, avenue, avenida, calle, rua, jalan
`);

export const UNIT_TYPES = splitTerms(`
  unit, suite, ste, level, floor, shop, building, bldg, block, blk, plot, room, tower, no, shed,
  bay, gate, lot
`);

/** A location with one of these words is not an address. */
export const VIRTUAL_LOCATION_TERMS = splitTerms(`
  online, virtual, remote, video, phone, telephone, call, link, tbd, tbc, tba, to be confirmed,
  web conference, see below, 线上, 在线, 远程, 视频, 视讯, 待定, 另行通知
`);

/** Street types that German, Dutch and the Nordic languages attach to the name. */
export const STREET_SUFFIXES = splitTerms(`
  straße, strasse, str, weg, platz, allee, gasse, straat, gracht, laan, gatan, vej
`);

/** These show that a number is not a house number: `5 ‹minutes› walk`. */
export const NON_STREET_WORDS = splitTerms(`
  the, a, an, to, in, on, at, for, of, and, or, is, with, your, our, min, mins, minute, minutes,
  hour, hours, mile, miles
`);

/** Before `location` or `address`, these name an address other than the venue. */
export const OTHER_ADDRESS_QUALIFIERS = splitTerms(`
  job, work, role, position, registered, mailing, email, e-mail, web, your, 工作, 上班, 注册, 邮寄,
  邮箱, 下载, 链接
`);

export const LOCATION_QUESTIONS = splitTerms(`
  what's the address, whats the address, what is the address, what address, which address,
  which location, where is, where are you, where do i, where should i, whereabouts, 哪里, 哪儿, 在哪,
  什么地方, 什么位置, 发个地址, 发下地址, 边度
`);
