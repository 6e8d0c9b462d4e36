import type { ListRenderItemInfo } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import type { Interview } from '../../../domain/interview';
import { HistoryRow } from '../components/HistoryRow';
import { OutcomeFilter } from '../components/OutcomeFilter';
import { OutcomeSummary } from '../components/OutcomeSummary';
import { TabList, TabScrollView } from '../components/TabList';
import { TabScreen } from '../components/TabScreen';
import { UnreadableRecordBanner } from '../components/UnreadableRecordBanner';
import { useDayFormatter } from '../hooks/useDayFormatter';
import type { TabProps } from '../hooks/useTabProps';
import {
  countOutcomes,
  EMPTY_HISTORY_FILTER,
  filterEntries,
  groupByMonth,
  listPastEntries,
  type HistoryFilter,
  type HistoryItem,
} from '../lists/historyItems';
import { styles } from './HistoryScreen.styles';

interface HistoryViewProps extends TabProps<HistoryItem> {
  filter: HistoryFilter;
  onChangeFilter(filter: HistoryFilter): void;
  onMarkOutcome(interview: Interview): void;
}

export function HistoryView({
  schedule,
  actions,
  listRef,
  filter,
  onChangeFilter,
  onMarkOutcome,
  onOpenSettings,
}: HistoryViewProps) {
  const { t } = useTranslation();
  const { formatMonth } = useDayFormatter();
  const { entries, nowMs, displayTimeZone } = schedule;
  const pastEntries = useMemo(() => listPastEntries(entries, nowMs), [entries, nowMs]);
  const matchingEntries = useMemo(() => filterEntries(pastEntries, filter), [pastEntries, filter]);
  const items = useMemo(() => groupByMonth(matchingEntries), [matchingEntries]);
  const isFiltered = filter.query !== '' || filter.outcome !== null;

  function renderItem({ item, index }: ListRenderItemInfo<HistoryItem>) {
    return item.type === 'month' ? (
      <View style={styles.monthHeading}>
        <SectionLabel>{formatMonth(item.firstDayIndex)}</SectionLabel>
      </View>
    ) : (
      <HistoryRow
        interview={item.interview}
        displayTimeZone={displayTimeZone}
        actions={actions}
        isFirstInMonth={items[index - 1]?.type !== 'interview'}
        isLastInMonth={items[index + 1]?.type !== 'interview'}
        onMarkOutcome={onMarkOutcome}
      />
    );
  }

  const banner = <UnreadableRecordBanner count={schedule.invalidRecordCount} />;

  return (
    <TabScreen title={t('common.tabs.history')} schedule={schedule} onOpenSettings={onOpenSettings}>
      {pastEntries.length === 0 ? (
        <TabScrollView header={banner}>
          <EmptyState
            icon={History}
            title={t('schedule.history.emptyTitle')}
            message={t('schedule.history.emptyMessage')}
          />
        </TabScrollView>
      ) : (
        <TabList
          ref={listRef}
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          renderItem={renderItem}
          ListHeaderComponent={
            <View style={styles.header}>
              {banner}
              <SearchField
                variant="outlined"
                placeholder={t('schedule.history.searchPlaceholder')}
                query={filter.query}
                onChangeQuery={query => onChangeFilter({ ...filter, query })}
              />
              <OutcomeFilter
                selectedOutcome={filter.outcome}
                interviewCount={matchingEntries.length}
                onSelectOutcome={outcome => onChangeFilter({ ...filter, outcome })}
              />
              {!isFiltered && <OutcomeSummary counts={countOutcomes(pastEntries)} />}
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('schedule.history.noMatchTitle')}
              message={t('schedule.history.noMatchMessage')}
            >
              <Button
                variant="outline"
                label={t('schedule.history.showAll')}
                onPress={() => onChangeFilter(EMPTY_HISTORY_FILTER)}
              />
            </EmptyState>
          }
        />
      )}
    </TabScreen>
  );
}
