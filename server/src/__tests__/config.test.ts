import { parseConfig } from '../config';

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig({})).toMatchObject({ HOST: '127.0.0.1', PORT: 8787, TRUST_PROXY: [] });
});

it('reads TRUST_PROXY as a list of addresses and ranges', () => {
  expect(parseConfig({ TRUST_PROXY: '10.0.0.0/8, ::1' }).TRUST_PROXY).toEqual([
    '10.0.0.0/8',
    '::1',
  ]);
});

it.each([
  ['HOST', ''],
  ['PORT', ''],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['OCR_WORKER_COUNT', '1.5'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'trace'],
])('rejects %s=%j and names the variable', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});
