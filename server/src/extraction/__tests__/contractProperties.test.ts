import fc from 'fast-check';
import moment from 'moment-timezone';
import { extractInvitation } from '..';
import { loadCorpus } from '../../../../bench/extraction/corpus';
import {
  EXTRACTED_FIELDS,
  extractionResultSchema,
  FLAG_CONFIDENCE_THRESHOLD,
  MAX_TEXT_LENGTH,
} from '../../../../contract';

const SEED = 20270308;
const SAMPLE_COUNT = 600;

/** Cut at arbitrary indexes, invitations give broken links, labels, dates and surrogate pairs. */
const fragmentArbitrary = fc
  .tuple(
    fc.constantFrom(...loadCorpus().map(({ text }) => text)),
    fc.nat(),
    fc.integer({ min: 1, max: 300 }),
  )
  .map(([text, offset, length]) => text.slice(offset % text.length).slice(0, length));

const textArbitrary = fc
  .oneof(
    {
      weight: 1,
      arbitrary: fc.string({ unit: 'binary', maxLength: MAX_TEXT_LENGTH, size: 'max' }),
    },
    { weight: 1, arbitrary: fc.string({ maxLength: MAX_TEXT_LENGTH, size: 'max' }) },
    {
      weight: 1,
      arbitrary: fragmentArbitrary.map(fragment => ''.padEnd(MAX_TEXT_LENGTH, fragment)),
    },
    { weight: 9, arbitrary: fc.array(fragmentArbitrary).map(fragments => fragments.join('')) },
  )
  .map(text => text.slice(0, MAX_TEXT_LENGTH));

const referenceTimeArbitrary = fc
  .tuple(
    fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
    fc.constantFrom('Z', '+08:00', '-05:00', '+05:45', '-11:00'),
  )
  .map(([date, offset]) => date.toISOString().replace('Z', offset));

describe('the result for any text of up to 8,000 characters', () => {
  let results;

  beforeAll(() => {
    results = fc
      .sample(fc.tuple(textArbitrary, referenceTimeArbitrary), {
        seed: SEED,
        numRuns: SAMPLE_COUNT,
      })
      .map(([text, referenceTime]) => extractInvitation(text, referenceTime));
  });

  it('satisfies the contract', () => {
    for (const result of results) {
      expect(extractionResultSchema.parse(result)).toEqual(result);
    }
  });

  it('has a non-empty span within sourceText for each confidence entry', () => {
    for (const { confidence, sourceSpans, sourceText } of results) {
      for (const field of Object.keys(confidence)) {
        expect(sourceSpans[field].startIndex).toBeLessThan(sourceSpans[field].endIndex);
        expect(sourceSpans[field].endIndex).toBeLessThanOrEqual(sourceText.length);
      }
    }
  });

  it('has a confidence entry for each field with a value', () => {
    for (const result of results) {
      const filledFields = EXTRACTED_FIELDS.filter(
        field => result[field] !== null && result[field] !== 'other',
      );
      expect(Object.keys(result.confidence)).toEqual(expect.arrayContaining(filledFields));
    }
  });

  it('gives a reason for exactly the flagged fields', () => {
    for (const { confidence, flagReasons } of results) {
      const flaggedFields = EXTRACTED_FIELDS.filter(
        field => confidence[field] < FLAG_CONFIDENCE_THRESHOLD,
      );
      expect(Object.keys(flagReasons)).toEqual(flaggedFields);
    }
  });

  it('names only zones that the time zone database has', () => {
    const unknownZones = results
      .map(({ timeZone }) => timeZone)
      .filter(timeZone => timeZone !== null && !moment.tz.zone(timeZone));

    expect(unknownZones).toEqual([]);
  });
});

it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
  'satisfies the contract at the extreme reference time %s',
  referenceTime => {
    const result = extractInvitation('Interview tomorrow at 2pm', referenceTime);

    expect(extractionResultSchema.safeParse(result).success).toBe(true);
  },
);
