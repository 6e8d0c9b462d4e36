import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { formatUtcOffset } from '../../domain/timeZones';
import { getUtcOffsetMin } from '../../domain/wallTime';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { rowStyles } from '../ui/rowStyles';
import { Touchable } from '../ui/Touchable';

const CHECK_SIZE = 20;

interface TimeZoneSheetRowProps {
  timeZone: string;
  title: string;
  description: string | null;
  /** The instant of the clock. */
  nowMs: number;
  /** The instant of the offset. */
  referenceMs: number;
  isSelected: boolean;
  onPress(): void;
}

export function TimeZoneSheetRow({
  timeZone,
  title,
  description,
  nowMs,
  referenceMs,
  isSelected,
  onPress,
}: TimeZoneSheetRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const offset = formatUtcOffset(getUtcOffsetMin(referenceMs, timeZone));

  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.row} onPress={onPress}>
      <View style={rowStyles.content}>
        <AppText variant="bodyStrong" color={isSelected ? 'primaryText' : 'text'}>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {description === null ? offset : `${description} · ${offset}`}
        </AppText>
      </View>
      <AppText color="secondaryText" isTabular>
        {formatTime(nowMs, timeZone)}
      </AppText>
      <View style={styles.check}>
        {isSelected && <Check size={CHECK_SIZE} color={colors.primaryText} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    marginHorizontal: spacing.l,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  check: { width: CHECK_SIZE },
}));
