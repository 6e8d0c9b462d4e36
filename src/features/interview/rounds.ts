import { getCompanyKey } from '../../domain/company';
import type { Interview } from '../../domain/interview';

/** The other interviews with the same company, in the order of `interviews`. */
export function findOtherRounds(
  interview: Interview,
  interviews: readonly Interview[],
): Interview[] {
  const companyKey = getCompanyKey(interview.company);
  return interviews.filter(
    ({ id, company }) => id !== interview.id && getCompanyKey(company) === companyKey,
  );
}
