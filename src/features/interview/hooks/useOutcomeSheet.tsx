import { useCallback, useState } from 'react';
import type { Interview } from '../../../domain/interview';
import { OutcomeSheet } from '../components/OutcomeSheet';
import { useMarkOutcome } from './useMarkOutcome';

export function useOutcomeSheet() {
  const markOutcome = useMarkOutcome();
  // The interview outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [interview, setInterview] = useState<Interview | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const openOutcomeSheet = useCallback((selectedInterview: Interview) => {
    setInterview(selectedInterview);
    setIsOpen(true);
  }, []);

  const outcomeSheet = interview && (
    <OutcomeSheet
      isOpen={isOpen}
      interview={interview}
      onSelect={outcome => {
        setIsOpen(false);
        markOutcome(interview, outcome);
      }}
      onClose={() => setIsOpen(false)}
    />
  );

  return { openOutcomeSheet, outcomeSheet };
}
