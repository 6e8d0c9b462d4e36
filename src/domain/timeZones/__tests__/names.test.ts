import moment from 'moment-timezone';
import { getCanonicalTimeZone, getTimeZoneCity, getTimeZoneRegion, listTimeZones } from '..';
import { getUtcOffsetMin, isKnownTimeZone } from '../../wallTime';

describe('getTimeZoneCity', () => {
  it.each([
    ['Europe/Berlin', 'en', 'Berlin'],
    ['America/New_York', 'en', 'New York'],
    ['America/New_York', 'zh', '纽约'],
    ['America/Sao_Paulo', 'en', 'São Paulo'],
    ['Asia/Calcutta', 'en', 'Kolkata'],
    ['Asia/Kolkata', 'zh', '加尔各答'],
    ['US/Pacific', 'en', 'Los Angeles'],
    ['europe/oslo', 'en', 'Oslo'],
    ['Etc/UTC', 'zh', 'UTC'],
    ['Etc/GMT-8', 'en', 'GMT+8'],
    ['GMT', 'en', 'GMT'],
  ])('names %s in %s as %s', (timeZone, language, expectedCity) => {
    expect(getTimeZoneCity(timeZone, language)).toBe(expectedCity);
  });

  it('has a Chinese city or an offset for every name that moment knows', () => {
    const untranslatedZones = moment.tz
      .names()
      .filter(timeZone => !/[\u4e00-\u9fff]|^GMT|^UTC$/.test(getTimeZoneCity(timeZone, 'zh')));

    expect(untranslatedZones).toEqual([]);
  });

  it('names a zone by its offset only when that offset never changes', () => {
    const changingZones = moment.tz
      .names()
      .filter(timeZone => getTimeZoneCity(timeZone, 'en').startsWith('GMT'))
      .filter(timeZone => moment.tz.zone(timeZone).offsets.length > 1);

    expect(changingZones).toEqual([]);
  });
});

describe('getCanonicalTimeZone', () => {
  it.each(['2027-01-15T00:00:00Z', '2027-07-15T00:00:00Z'])('keeps every offset at %s', instant => {
    const getOffsetMin = timeZone => getUtcOffsetMin(Date.parse(instant), timeZone);

    const shiftedZones = moment.tz
      .names()
      .filter(timeZone => getOffsetMin(getCanonicalTimeZone(timeZone)) !== getOffsetMin(timeZone));

    expect(shiftedZones).toEqual([]);
  });
});

describe('getTimeZoneRegion', () => {
  it.each([
    ['Europe/London', 'en', 'United Kingdom'],
    ['America/New_York', 'en', 'Eastern Time'],
    ['Asia/Shanghai', 'zh', '北京时间'],
    ['Etc/GMT-8', 'en', null],
  ])('describes %s in %s as %s', (timeZone, language, expectedRegion) => {
    expect(getTimeZoneRegion(timeZone, language)).toBe(expectedRegion);
  });
});

describe('listTimeZones', () => {
  it('lists only zones that moment knows', () => {
    expect(listTimeZones('en').filter(timeZone => !isKnownTimeZone(timeZone))).toEqual([]);
  });

  it('orders English cities alphabetically', () => {
    expect(listTimeZones('en').slice(0, 3)).toEqual([
      'Africa/Abidjan',
      'Africa/Accra',
      'America/Adak',
    ]);
  });

  it('orders Chinese cities by pinyin', () => {
    const cities = listTimeZones('zh').map(timeZone => getTimeZoneCity(timeZone, 'zh'));

    expect(cities.filter(city => ['上海', '纽约', '柏林', '东京'].includes(city))).toEqual([
      '柏林',
      '东京',
      '纽约',
      '上海',
    ]);
  });
});
