import { useMemo } from 'react';
import { useStorage } from '../contexts/StorageContext';
import type { InterviewChanges, InterviewFields } from '../domain/interview';

export { InterviewLimitError } from '../storage/InterviewRepository';

/** Each function is stable, rejects on failure, and updates the query cache before it resolves. */
export function useInterviewMutations() {
  const { interviewRepository } = useStorage();
  return useMemo(
    () => ({
      createInterview: (fields: InterviewFields) => interviewRepository.createInterview(fields),
      updateInterview: (id: string, changes: InterviewChanges) =>
        interviewRepository.updateInterview(id, changes),
      deleteInterview: (id: string) => interviewRepository.deleteInterview(id),
      deleteAllInterviews: () =>
        interviewRepository.replaceAllInterviews(() => [], { keepsInvalidRecords: false }),
    }),
    [interviewRepository],
  );
}
