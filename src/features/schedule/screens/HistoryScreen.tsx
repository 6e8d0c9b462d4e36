import { useState } from 'react';
import { useOutcomeSheet } from '../../interview';
import { useTabProps } from '../hooks/useTabProps';
import { EMPTY_HISTORY_FILTER, type HistoryItem } from '../lists/historyItems';
import { HistoryView } from './HistoryScreen.view';

export function HistoryScreen() {
  const tabProps = useTabProps<HistoryItem>();
  const { openOutcomeSheet, outcomeSheet } = useOutcomeSheet();
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);

  return (
    <>
      <HistoryView
        {...tabProps}
        filter={filter}
        onChangeFilter={setFilter}
        onMarkOutcome={openOutcomeSheet}
      />
      {outcomeSheet}
    </>
  );
}
