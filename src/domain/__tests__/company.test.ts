import { isSameCompany, normalizeCompany } from '../company';

it.each([
  ['Acme', 'ACME, Inc.'],
  ['Acme', 'Acme Co., Ltd.'],
  ['Acme', 'Acme GmbH & Co. KG'],
  ['Halden Robotics', 'Halden'],
  ['澜图科技', '上海澜图信息科技有限公司'],
  ['联影', '联影医疗'],
  ['青禾科技', '青禾科技（上海）有限公司'],
])('treats %s and %s as one company', (firstName, secondName) => {
  expect(isSameCompany(normalizeCompany(firstName), normalizeCompany(secondName))).toBe(true);
});

it.each([
  ['Cisco', 'Cis'],
  ['Acme Robotics', 'Acme Health'],
  ['京东', '京东方'],
  ['中国银行', '中国工商银行'],
  ['有限公司', '集团'],
])('tells %s from %s', (firstName, secondName) => {
  expect(isSameCompany(normalizeCompany(firstName), normalizeCompany(secondName))).toBe(false);
});
