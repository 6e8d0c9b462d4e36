import { extractInvitation } from '..';
import { loadTuningCases } from '../../../../bench/extraction/corpus';
import { scoreResult, summarizeScores } from '../../../../bench/extraction/scoring';

// The bounds lie just under the current results. Raise them when the results improve.
// The held-out cases are left out, because a failing bound would invite tuning on them.
describe('accuracy on the tuning cases', () => {
  let summary;

  beforeAll(() => {
    summary = summarizeScores(
      loadTuningCases().map(corpusCase =>
        scoreResult(extractInvitation(corpusCase.text, corpusCase.referenceTime), corpusCase),
      ),
    );
  });

  it.each([
    ['company', 0.985],
    ['position', 0.987],
    ['startLocal', 0.995],
    ['timeZone', 0.998],
    ['platform', 0.994],
    ['meetingUrl', 0.998],
    ['meetingId', 0.998],
    ['messageType', 0.995],
    ['durationMin', 0.981],
    ['passcode', 0.998],
    ['location', 0.988],
    ['round', 0.943],
    ['alternativeStartsLocal', 0.99],
  ])('gets %s right at a rate of at least %d', (field, minAccuracy) => {
    expect(summary.accuracyByField[field]).toBeGreaterThanOrEqual(minAccuracy);
  });

  it('needs no edit in at least 96.8% of cases', () => {
    expect(summary.zeroEditRate).toBeGreaterThanOrEqual(0.968);
  });

  it('leaves a wrong value unflagged in at most 0.3% of cases', () => {
    expect(summary.silentErrorRate).toBeLessThanOrEqual(0.003);
  });

  it('flags at most 14.5% of right values', () => {
    expect(summary.falseFlagRate).toBeLessThanOrEqual(0.145);
  });
});
