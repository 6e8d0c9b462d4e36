import { splitTerms } from '../../text/patterns';

export const PHONE_INTERVIEW_TERMS = splitTerms(`
  telephonic, by phone, by telephone, via phone, via telephone, over phone, over the phone,
  on the phone, over the telephone, voice call, audio call, conference call, teleconference, 电话面,
  电话初, 电话复试, 电话一面, 电话二面, 电话沟通, 电话访谈, 电话交流, 电话聊, 电话形式, 电话方式,
  电面, 电话了解, 通过电话进行
`);

export const PHONE_CALL_TERMS = splitTerms(`
  expect a call, receive a call, get a call, will call, will ring, will phone, will be calling,
  'll call, 'll ring, 'll phone, 'll be calling, will reach you, best number, what number,
  which number, number to reach, number to call, number on your, contacted on your, 来电, 去电,
  接电话, 接听电话, 打过来, 打过去, 通电话, 通个电话, 电话联系, 打俾你, 打畀你
`);

export const PREMISES = splitTerms(`
  office, offices, store, shop, clinic, site, campus, headquarters, hq, branch, restaurant, hotel,
  school, warehouse, plant, works, factory, facility, premises, depot, yard, workshop, salon,
  studio, reception, front desk, lobby, gate, gatehouse, entrance, door, counter, kitchen, building,
  showroom, surgery, practice, nursery, hospital, lab, farm, garage, cafe, bar, gym, centre, center
`);

export const VISIT_TERMS = splitTerms(`
  ask for, same place, same address, same venue, trial shift, on site, visitor badge, visitor pass,
  visitor parking, over coffee, no need to come, don't come in, 过来, 上嚟, 前来, 携带,
  带上, 带好, 带备, 不用来了, 不用过来, 不用跑, report to the, come to the, be here, have you in, welcoming you to,
  please bring, bring your, photo id, parking is, travel expenses, dress code, hi vis, hi-vis,
  来一趟, 莅临, 带身份证, 带简历, 地点不变, 地址不变, 地方不变, 门卫, 访客
`);

export const NEGATION_TERMS = splitTerms(`
  not, no, never, skip, instead of, rather than, don't, dont, won't, wont, no longer, originally,
  was, 不用, 不是, 无需, 不必, 不需, 不再, 不会, 不要, 不走, 别, 原定, 原来, 原本, 毋须, 无须
`);

export const FALLBACK_TERMS = splitTerms(`
  if, should you, should your, should the, should there, in case, backup, fallback, otherwise, 如果,
  如遇, 如有, 若, 万一, 连不上, 备用, 外地, 异地
`);

export const EARLIER_STEP_TERMS = splitTerms(`
  following, after, passed, passing, enjoyed, further to, as per, as discussed, during, since,
  tried to, completing, thanks for, thank you for, 通过了, 经过, 经与, 如, 刚, 上次, 上轮, 上一轮,
  此前
`);
