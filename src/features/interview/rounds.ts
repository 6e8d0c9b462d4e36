import { isSameCompany, normalizeCompany } from '../../domain/company';
import type { Interview } from '../../domain/interview';
import { memoizeByIdentity } from '../../domain/memoizeByIdentity';

const getNormalizedCompany = memoizeByIdentity(({ company }: Interview) =>
  normalizeCompany(company),
);

/** The other interviews with the same company, in the order of `interviews`. */
export function findOtherRounds(
  interview: Interview,
  interviews: readonly Interview[],
): Interview[] {
  const company = getNormalizedCompany(interview);
  return interviews.filter(
    round => round.id !== interview.id && isSameCompany(getNormalizedCompany(round), company),
  );
}
