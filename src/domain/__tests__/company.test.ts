import { getCompanyKey } from '../company';

it.each([
  ['Acme', 'ACME, Inc.'],
  ['Acme', 'Acme Co., Ltd.'],
  ['Acme', 'Acme GmbH & Co. KG'],
  ['青禾科技', '青禾科技（上海）有限公司'],
])('treats %s and %s as one company', (firstName, secondName) => {
  expect(getCompanyKey(firstName)).toBe(getCompanyKey(secondName));
});

it.each([
  ['Cisco', 'Cis'],
  ['Acme', 'Acme Health'],
  ['有限公司', '集团'],
])('tells %s from %s', (firstName, secondName) => {
  expect(getCompanyKey(firstName)).not.toBe(getCompanyKey(secondName));
});
