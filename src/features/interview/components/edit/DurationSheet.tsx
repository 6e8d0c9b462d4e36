import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '../../../../../contract';
import { Sheet } from '../../../../components/modals/Sheet';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Chip } from '../../../../components/ui/Chip';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { WrapRow } from '../../../../components/ui/WrapRow';
import { interviewSchema } from '../../../../domain/interview';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../../../../theme/tokens';

const PRESETS_MIN = [15, 30, 45, 60, 90, 120, 180, 240];

interface DurationProps {
  durationMin: number;
  onSelect(durationMin: number): void;
}

interface DurationSheetProps extends DurationProps {
  isOpen: boolean;
  onClose(): void;
}

export function DurationSheet({ isOpen, durationMin, onSelect, onClose }: DurationSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} title={t('common.fields.durationMin')} onClose={onClose}>
      <WrapRow>
        {PRESETS_MIN.map(presetMin => (
          <Chip
            key={presetMin}
            role="radio"
            label={t('common.time.minutes', { count: presetMin })}
            isSelected={presetMin === durationMin}
            onPress={() => onSelect(presetMin)}
          />
        ))}
      </WrapRow>
      <CustomDurationInput durationMin={durationMin} onSelect={onSelect} />
    </Sheet>
  );
}

function CustomDurationInput({ durationMin, onSelect }: DurationProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState(String(durationMin));
  const [hasError, setHasError] = useState(false);

  function submitDuration() {
    const parsed = interviewSchema.shape.durationMin.safeParse(Number(text));
    setHasError(!parsed.success);
    if (parsed.success) {
      onSelect(parsed.data);
    }
  }

  return (
    <>
      <SectionLabel>{t('edit.customDuration')}</SectionLabel>
      <View style={styles.inputRow}>
        <BottomSheetTextInput
          aria-label={t('edit.customDuration')}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitDuration}
        />
        <Button
          size="medium"
          label={t('common.done')}
          style={styles.button}
          onPress={submitDuration}
        />
      </View>
      {hasError && (
        <AppText role="alert" variant="secondary" color="danger">
          {t('edit.errors.durationRange', { min: MIN_DURATION_MIN, max: MAX_DURATION_MIN })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inputRow: { flexDirection: 'row', gap: spacing.s },
  input: {
    ...typography.bodyStrong,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.m,
    borderRadius: radius.tile,
    backgroundColor: colors.neutralFill,
    color: colors.text,
  },
  button: { paddingHorizontal: spacing.xxl },
}));
