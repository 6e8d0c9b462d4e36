import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** `radio` in a single-select group, `checkbox` in a multi-select group. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, icon: Icon, iconColor, role, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isSelected ? 'primaryText' : 'secondaryText';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {Icon && <Icon size={14} color={colors[iconColor ?? labelColor]} />}
      <AppText variant="secondaryStrong" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
