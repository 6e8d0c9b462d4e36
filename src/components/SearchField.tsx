import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './ui/IconButton';

interface SearchFieldProps {
  query: string;
  /** Also the label for screen readers. */
  placeholder: string;
  /** `outlined` on the page background, `filled` on a card or a sheet. */
  variant: 'outlined' | 'filled';
  /** A sheet passes its own input, through which it follows the keyboard. */
  inputComponent?: ComponentType<TextInputProps>;
  onChangeQuery(query: string): void;
}

export function SearchField({
  query,
  placeholder,
  variant,
  inputComponent: Input = TextInput,
  onChangeQuery,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.field, styles[variant]]}>
      <Search size={19} color={colors.secondaryText} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        onChangeText={onChangeQuery}
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          color="secondaryText"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, borderRadius: radius.tile },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  filled: { backgroundColor: colors.neutralFill },
  // No lineHeight: it moves the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.s,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
