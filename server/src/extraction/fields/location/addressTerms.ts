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

/** A location with one of these words is not a place. */
export const VIRTUAL_LOCATION_TERMS = splitTerms(`
  online, virtual, remote, video, phone, telephone, call, link, tbd, tbc, tba, to be confirmed,
  web conference, see below, 线上, 在线, 远程, 视频, 视讯, 待定, 另行通知
`);
