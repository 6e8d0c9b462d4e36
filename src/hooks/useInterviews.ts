import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { INTERVIEWS_QUERY_KEY, useStorage } from '../contexts/StorageContext';
import type { Interview } from '../domain/interview';
import type { InterviewSnapshot } from '../storage/InterviewRepository';

const NO_INTERVIEWS: readonly Interview[] = [];

export function useInterviewsQuery(): UseQueryResult<InterviewSnapshot> {
  const { interviewRepository } = useStorage();
  return useQuery({
    queryKey: INTERVIEWS_QUERY_KEY,
    queryFn: () => interviewRepository.loadSnapshot(),
    // Structural sharing pairs records by index, so it would copy every record after an insertion.
    structuralSharing: false,
  });
}

/** Empty while loading and after a read error; `useInterviewsQuery` tells those states apart. */
export function useInterviews(): readonly Interview[] {
  return useInterviewsQuery().data?.interviews ?? NO_INTERVIEWS;
}
