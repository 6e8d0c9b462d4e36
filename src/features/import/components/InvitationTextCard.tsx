import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../../contract';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { WrapRow } from '../../../components/ui/WrapRow';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MAX_FONT_SCALE, spacing, typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

const countFormat = new Intl.NumberFormat('en');

interface InvitationTextCardProps {
  text: string;
  onChangeText(text: string): void;
  onPaste(): void;
}

export function InvitationTextCard({ text, onChangeText, onPaste }: InvitationTextCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOverLimit = text.length > MAX_TEXT_LENGTH;

  return (
    <Card isPadded style={[styles.card, isOverLimit && styles.invalidCard]}>
      <View style={styles.inputArea}>
        <TextInput
          aria-label={t('importing.textLabel')}
          placeholder={t('importing.placeholder')}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          autoCorrect={false}
          style={styles.input}
          value={text}
          onChangeText={onChangeText}
        />
      </View>
      {isOverLimit && (
        <AppText role="alert" variant="secondary" color="danger">
          {t('importing.overLimit')}
        </AppText>
      )}
      <WrapRow style={styles.toolbar}>
        <Button
          variant="tint"
          size="medium"
          icon={ClipboardPaste}
          label={t('importing.paste')}
          style={styles.pasteButton}
          onPress={onPaste}
        />
        <View style={styles.counter}>
          <AppText variant="label" color={isOverLimit ? 'danger' : 'secondaryText'} isTabular>
            {`${countFormat.format(text.length)} / ${countFormat.format(MAX_TEXT_LENGTH)}`}
          </AppText>
          {text !== '' && (
            <View style={styles.clearButton}>
              <IconButton
                icon={X}
                iconSize={18}
                color="secondaryText"
                label={t('importing.clear')}
                onPress={() => onChangeText('')}
              />
            </View>
          )}
        </View>
      </WrapRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, gap: spacing.m },
  invalidCard: { borderColor: colors.danger },
  // The input is taken out of the layout, so that long text scrolls instead of growing the card.
  inputArea: { flexGrow: 1, minHeight: 132 },
  input: {
    ...typography.body,
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
  toolbar: { justifyContent: 'space-between' },
  pasteButton: { maxWidth: '100%' },
  counter: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  clearButton: { marginRight: -spacing.m, marginLeft: -spacing.xs },
}));
