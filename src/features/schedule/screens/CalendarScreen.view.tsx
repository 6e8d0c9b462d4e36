import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { getCardProps } from '../components/cardProps';
import { DayHeading } from '../components/DayHeading';
import { EmptyDayCard } from '../components/EmptyDayCard';
import { MonthCard, type MonthCardProps } from '../components/MonthCard';
import { TabList } from '../components/TabList';
import { TabScreen } from '../components/TabScreen';
import { TimelineRow } from '../components/TimelineRow';
import { UnreadableRecordBanner } from '../components/UnreadableRecordBanner';
import { useDayFormatter } from '../hooks/useDayFormatter';
import type { TabProps } from '../hooks/useTabProps';
import { buildCalendarWeeks, listEntriesBetween } from '../lists/calendarMonth';
import { getMonthIndex } from '../lists/dayIndex';
import type { ScheduleEntry } from '../lists/scheduleEntries';
import { styles } from './CalendarScreen.styles';

interface CalendarViewProps extends TabProps<ScheduleEntry>, Omit<MonthCardProps, 'weeks'> {
  onAddInterview(): void;
}

export function CalendarView({
  schedule,
  actions,
  listRef,
  onAddInterview,
  onOpenSettings,
  ...monthCardProps
}: CalendarViewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDay } = useDayFormatter();
  const { firstWeekday } = useLocalePreferences();
  const { entries, nowMs } = schedule;
  const { selectedDayIndex } = monthCardProps;
  const monthIndex = getMonthIndex(selectedDayIndex);

  const weeks = useMemo(
    () => buildCalendarWeeks(entries, monthIndex, firstWeekday, nowMs),
    [entries, monthIndex, firstWeekday, nowMs],
  );
  const dayEntries = useMemo(
    () => listEntriesBetween(entries, selectedDayIndex, selectedDayIndex),
    [entries, selectedDayIndex],
  );
  const interviewCount = dayEntries.length;

  return (
    <TabScreen
      hasZoneChip
      title={t('common.tabs.calendar')}
      schedule={schedule}
      onOpenSettings={onOpenSettings}
    >
      <TabList
        ref={listRef}
        data={dayEntries}
        keyExtractor={entry => entry.interview.id}
        renderItem={({ item, index }) => (
          <TimelineRow
            {...getCardProps(item, schedule, actions, formatter)}
            hasPreviousRow={index > 0}
            hasNextRow={index < interviewCount - 1}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <MonthCard {...monthCardProps} weeks={weeks} />
            <UnreadableRecordBanner count={schedule.invalidRecordCount} />
            <DayHeading
              title={formatDay(selectedDayIndex)}
              subtitle={
                interviewCount > 0
                  ? t('common.interviewCount', { count: interviewCount })
                  : undefined
              }
            />
          </View>
        }
        ListEmptyComponent={<EmptyDayCard onAddInterview={onAddInterview} />}
      />
    </TabScreen>
  );
}
