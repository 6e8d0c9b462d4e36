import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Shows the chip in red. Its label must say why. */
  hasConflict?: boolean;
  /** `radio` in a single-select group, `checkbox` in a multi-select group. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, hasConflict, role, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  const labelColor = isSelected ? 'primaryText' : 'secondaryText';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && (hasConflict ? styles.selectedConflict : styles.selected)]}
      onPress={onPress}
    >
      <AppText
        variant="secondaryStrong"
        color={hasConflict ? 'danger' : labelColor}
        style={styles.label}
      >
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
  selectedConflict: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  label: { flexShrink: 1 },
}));
