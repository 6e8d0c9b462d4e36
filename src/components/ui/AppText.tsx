import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TypographyVariant,
} from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorName;
  /** Fixed-width digits, for times and IDs. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
