import { getCompanyKey } from '../../domain/company';
import type { Interview } from '../../domain/interview';
import { memoizeByIdentity } from '../../domain/memoizeByIdentity';

const getCachedCompanyKey = memoizeByIdentity(({ company }: Interview) => getCompanyKey(company));

/** The other interviews with the same company, in the order of `interviews`. */
export function findOtherRounds(
  interview: Interview,
  interviews: readonly Interview[],
): Interview[] {
  const companyKey = getCachedCompanyKey(interview);
  return interviews.filter(
    round => round.id !== interview.id && getCachedCompanyKey(round) === companyKey,
  );
}
