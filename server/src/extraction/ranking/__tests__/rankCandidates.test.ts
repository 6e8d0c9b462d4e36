import { rankCandidates } from '../rankCandidates';

function buildCandidate(value, score, startIndex) {
  return { value, score, span: { startIndex, endIndex: startIndex + 5 } };
}

describe('rankCandidates', () => {
  it('lets two agreeing mentions beat a stronger single one', () => {
    const candidates = [
      buildCandidate('Acme', 0.5, 0),
      buildCandidate('Zenith', 0.6, 10),
      buildCandidate('Acme', 0.5, 20),
    ];

    expect(rankCandidates(candidates).value).toBe('Acme');
  });

  it('counts overlapping mentions once', () => {
    const candidates = [buildCandidate('Acme', 0.5, 0), buildCandidate('Acme', 0.5, 2)];

    expect(rankCandidates(candidates).score).toBe(0.5);
  });

  it('lowers the confidence of a winner with a close runner-up', () => {
    const candidates = [buildCandidate('Acme', 0.9, 0), buildCandidate('Zenith', 0.9, 10)];

    expect(rankCandidates(candidates)).toMatchObject({
      value: 'Acme',
      score: 0.45,
      flagReason: 'multiple_candidates',
    });
  });

  it('returns nothing when every candidate is a guess', () => {
    expect(rankCandidates([buildCandidate('Acme', 0.2, 0)])).toBeUndefined();
  });
});
