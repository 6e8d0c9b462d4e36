import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onChange(!isChecked)}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Check size={15} strokeWidth={3} color={colors.onPrimary} />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    borderRadius: radius.badge,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
