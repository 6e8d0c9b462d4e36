import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTabProps } from '../hooks/useTabProps';
import { getDefaultDayIndex } from '../lists/calendarMonth';
import { getDayIndex, getIsoDate } from '../lists/dayIndex';
import type { ScheduleEntry } from '../lists/scheduleEntries';
import { CalendarView } from './CalendarScreen.view';

export function CalendarScreen() {
  const navigation = useNavigation();
  const tabProps = useTabProps<ScheduleEntry>();
  const { entries, nowMs, displayTimeZone } = tabProps.schedule;
  // While this is null, the selection follows today past midnight and across zone changes.
  const [chosenDayIndex, setChosenDayIndex] = useState<number | null>(null);
  const todayIndex = getDayIndex(nowMs, displayTimeZone);
  const selectedDayIndex = chosenDayIndex ?? todayIndex;

  return (
    <CalendarView
      {...tabProps}
      todayIndex={todayIndex}
      selectedDayIndex={selectedDayIndex}
      onSelectDay={setChosenDayIndex}
      onSelectMonth={monthIndex =>
        setChosenDayIndex(getDefaultDayIndex(entries, monthIndex, todayIndex))
      }
      onSelectToday={() => setChosenDayIndex(null)}
      onAddInterview={() =>
        navigation.navigate('Edit', { initialDate: getIsoDate(selectedDayIndex) })
      }
    />
  );
}
