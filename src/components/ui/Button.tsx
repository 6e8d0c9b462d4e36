import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  label: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT = {
  primary: { label: 'onPrimary', background: 'primary' },
  neutral: { label: 'text', background: 'neutralFill' },
  outline: { label: 'text', background: 'card', border: 'border' },
  tint: { label: 'primaryText', background: 'primaryTint' },
  text: { label: 'primaryText' },
  warning: { label: 'warning', background: 'card', border: 'warning' },
  danger: { label: 'danger', background: 'card', border: 'danger' },
  // These two sit on a primary-coloured card.
  onPrimary: { label: 'primary', background: 'onPrimary' },
  onPrimaryTint: { label: 'onPrimary', background: 'onPrimaryFill' },
} satisfies Record<string, ButtonColors>;

const CONTENT_BY_SIZE = {
  large: { textVariant: 'cardTitle', iconSize: 20, hitSlop: 0 },
  medium: { textVariant: 'bodyStrong', iconSize: 18, hitSlop: 0 },
  small: { textVariant: 'secondaryStrong', iconSize: 15, hitSlop: spacing.xs },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof COLORS_BY_VARIANT;
  size?: keyof typeof CONTENT_BY_SIZE;
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'large',
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const colorNames: ButtonColors = COLORS_BY_VARIANT[variant];
  const { textVariant, iconSize, hitSlop } = CONTENT_BY_SIZE[size];

  return (
    <Touchable
      hitSlop={hitSlop}
      style={[
        styles.button,
        styles[size],
        colorNames.background && { backgroundColor: colors[colorNames.background] },
        colorNames.border && [styles.bordered, { borderColor: colors[colorNames.border] }],
        style,
      ]}
      {...touchableProps}
    >
      {Icon && <Icon size={iconSize} color={colors[colorNames.label]} />}
      <AppText variant={textVariant} color={colorNames.label} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: sizes.button,
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    borderRadius: radius.button,
  },
  medium: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.m,
    borderRadius: radius.tile,
  },
  small: { minHeight: sizes.chip, gap: 6, paddingHorizontal: spacing.m, borderRadius: radius.pill },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
