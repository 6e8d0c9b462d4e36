import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing, type ColorName } from '../../../theme/tokens';
import { useDayFormatter } from '../hooks/useDayFormatter';
import type { CalendarDay } from '../lists/calendarMonth';
import { getDayOfMonth } from '../lists/dayIndex';
import { MarkerDot } from './MarkerDot';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 5;

/** Seven columns have to fit across the narrowest phone. */
export const MAX_GRID_FONT_SCALE = 1.3;

interface CalendarDayCellProps extends CalendarDay {
  isToday: boolean;
  isSelected: boolean;
  onSelectDay(dayIndex: number): void;
}

function getNumberColor({ isSelected, isToday, isInMonth }: CalendarDayCellProps): ColorName {
  if (isSelected) {
    return 'onPrimary';
  }
  if (isToday) {
    return 'primaryText';
  }
  return isInMonth ? 'text' : 'secondaryText';
}

/** `markers` is rebuilt on every minute tick, so it is compared by content. */
function arePropsEqual(previous: CalendarDayCellProps, next: CalendarDayCellProps): boolean {
  return (
    shallow(previous.markers, next.markers) &&
    shallow({ ...previous, markers: null }, { ...next, markers: null })
  );
}

export const CalendarDayCell = memo(function CalendarDayCellContent(props: CalendarDayCellProps) {
  const { dayIndex, isInMonth, markers, isToday, isSelected, onSelectDay } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useDayFormatter();

  const label = [
    isToday && t('schedule.today'),
    formatDay(dayIndex),
    markers.length > 0 && t('common.interviewCount', { count: markers.length }),
    markers.includes('conflict') && t('common.conflict'),
  ]
    .filter(Boolean)
    .join(', ');
  // On a day with too many dots, the visible ones include the first conflict.
  const firstDotIndex = Math.max(0, markers.indexOf('conflict') + 1 - MAX_DOT_COUNT);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      style={styles.cell}
      onPress={() => onSelectDay(dayIndex)}
    >
      {/* Android can drop the radius of a flattened view that later gains a background. */}
      <View
        collapsable={false}
        style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}
      >
        <AppText
          variant={isInMonth ? 'bodyStrong' : 'secondary'}
          color={getNumberColor(props)}
          isTabular
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {getDayOfMonth(dayIndex)}
        </AppText>
      </View>
      <View style={styles.dots}>
        {markers.slice(firstDotIndex, firstDotIndex + MAX_DOT_COUNT).map((marker, index) => (
          <MarkerDot key={index} marker={marker} size={DOT_SIZE} />
        ))}
      </View>
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, height: 48, alignItems: 'center', gap: spacing.xxs },
  circle: {
    width: 31,
    height: 31,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3 },
}));
