import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/tokens';
import { useDayFormatter } from '../hooks/useDayFormatter';
import type { CalendarDay } from '../lists/calendarMonth';
import { getMonthIndex } from '../lists/dayIndex';
import { CalendarDayCell, MAX_GRID_FONT_SCALE } from './CalendarDayCell';
import { MonthSwipeArea } from './MonthSwipeArea';

/** On a narrower screen the card takes the page margins, so that a day stays 44 points wide. */
const MIN_INSET_CARD_SCREEN_WIDTH = 360;

export interface MonthCardProps {
  /** The weeks of the month that contains `selectedDayIndex`. */
  weeks: CalendarDay[][];
  selectedDayIndex: number;
  todayIndex: number;
  onSelectDay(dayIndex: number): void;
  onSelectMonth(monthIndex: number): void;
  onSelectToday(): void;
}

export function MonthCard({
  weeks,
  selectedDayIndex,
  todayIndex,
  onSelectDay,
  onSelectMonth,
  onSelectToday,
}: MonthCardProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { formatMonth, formatWeekday } = useDayFormatter();
  const monthIndex = getMonthIndex(selectedDayIndex);
  const isFullWidth = width < MIN_INSET_CARD_SCREEN_WIDTH;
  const title = formatMonth(selectedDayIndex);
  useAnnouncement(title);

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.row}>
          <Button
            variant="text"
            size="medium"
            label={t('schedule.today')}
            onPress={onSelectToday}
          />
          <IconButton
            icon={ChevronLeft}
            label={t('schedule.calendar.previousMonth')}
            onPress={() => onSelectMonth(monthIndex - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('schedule.calendar.nextMonth')}
            onPress={() => onSelectMonth(monthIndex + 1)}
          />
        </View>
      </View>
      {/* Each day's label includes its weekday. */}
      <View aria-hidden style={styles.row}>
        {weeks[0].map(({ dayIndex }) => (
          <AppText
            key={dayIndex}
            variant="label"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(dayIndex)}
          </AppText>
        ))}
      </View>
      <MonthSwipeArea monthIndex={monthIndex} onSelectMonth={onSelectMonth}>
        {weeks.map(week => (
          <View key={week[0].dayIndex} style={styles.row}>
            {week.map(day => (
              <CalendarDayCell
                key={day.dayIndex}
                {...day}
                isToday={day.dayIndex === todayIndex}
                isSelected={day.dayIndex === selectedDayIndex}
                onSelectDay={onSelectDay}
              />
            ))}
          </View>
        ))}
      </MonthSwipeArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingVertical: spacing.xs },
  fullWidthCard: {
    marginHorizontal: -spacing.l,
    marginTop: -spacing.l,
    borderTopWidth: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, paddingLeft: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1, paddingBottom: 6 },
});
