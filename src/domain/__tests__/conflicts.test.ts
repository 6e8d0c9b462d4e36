import fc from 'fast-check';
import { buildInterview } from '../../../test/buildInterview';
import { findConflictingIds, findConflicts, findOverlappingInterviews } from '../conflicts';
import { OUTCOMES } from '../interview';
import { createTimeRange, MINUTE_MS } from '../timeRange';

function buildInterviewAt(time, durationMin, overrides = {}) {
  return buildInterview({ startUtc: `2027-05-13T${time}:00.000Z`, durationMin, ...overrides });
}

describe('findConflicts', () => {
  it('reports an overlap of one minute', () => {
    const earlierInterview = buildInterviewAt('10:00', 61);

    expect(findConflicts(buildInterviewAt('11:00', 60), [earlierInterview])).toEqual([
      earlierInterview,
    ]);
  });

  it('does not report back-to-back interviews', () => {
    const neighbours = [buildInterviewAt('10:00', 60), buildInterviewAt('12:00', 60)];

    expect(findConflicts(buildInterviewAt('11:00', 60), neighbours)).toEqual([]);
  });

  it('does not report an interview as its own conflict', () => {
    const interview = buildInterviewAt('10:00', 60);

    expect(findConflicts(interview, [interview])).toEqual([]);
  });

  it('does not report a cancelled interview', () => {
    const cancelledInterview = buildInterviewAt('10:00', 60, { outcome: 'cancelled' });

    expect(findConflicts(buildInterviewAt('10:00', 60), [cancelledInterview])).toEqual([]);
  });

  it('reports nothing for a cancelled interview', () => {
    const cancelledInterview = buildInterviewAt('10:00', 60, { outcome: 'cancelled' });

    expect(findConflicts(cancelledInterview, [buildInterviewAt('10:00', 60)])).toEqual([]);
  });
});

describe('findOverlappingInterviews', () => {
  it('reports an interview that contains the range', () => {
    const longInterview = buildInterviewAt('09:00', 480);
    const range = createTimeRange(Date.parse('2027-05-13T12:00:00Z'), 15);

    expect(findOverlappingInterviews(range, [longInterview])).toEqual([longInterview]);
  });
});

describe('findConflictingIds', () => {
  it('reports every interview inside a long one', () => {
    const interviews = [
      buildInterviewAt('09:00', 240, { id: 'long' }),
      buildInterviewAt('10:00', 30, { id: 'first inside' }),
      buildInterviewAt('12:00', 30, { id: 'second inside' }),
      buildInterviewAt('13:00', 30, { id: 'after' }),
    ];

    expect(findConflictingIds(interviews)).toEqual(
      new Set(['long', 'first inside', 'second inside']),
    );
  });

  it('agrees with comparing every pair', () => {
    const interviewArbitrary = fc
      .tuple(fc.nat(96), fc.integer({ min: 1, max: 16 }), fc.constantFrom(...OUTCOMES))
      .map(([startQuarter, durationQuarters, outcome]) =>
        buildInterview({
          startUtc: new Date(startQuarter * 15 * MINUTE_MS).toISOString(),
          durationMin: durationQuarters * 15,
          outcome,
        }),
      );

    fc.assert(
      fc.property(fc.array(interviewArbitrary), interviews => {
        interviews.sort((first, second) => first.startUtc.localeCompare(second.startUtc));
        const expectedIds = interviews
          .filter(interview => findConflicts(interview, interviews).length > 0)
          .map(interview => interview.id);

        expect(findConflictingIds(interviews)).toEqual(new Set(expectedIds));
      }),
      { seed: 2027 },
    );
  });
});
