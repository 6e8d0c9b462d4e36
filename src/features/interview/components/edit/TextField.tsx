import type { LucideIcon } from 'lucide-react-native';
import type { Ref, RefObject } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { MAX_FONT_SCALE, spacing, typography } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { InterviewForm } from '../../form/useInterviewForm';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends TextInputProps {
  form: InterviewForm;
  name:
    | 'company'
    | 'position'
    | 'round'
    | 'meetingUrl'
    | 'meetingId'
    | 'passcode'
    | 'location'
    | 'notes';
  icon: LucideIcon;
  ref?: Ref<TextInput>;
  /** The input that the return key moves to. */
  nextRef?: RefObject<TextInput | null>;
}

export function TextField({ form, name, icon, nextRef, style, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { field } = useController({ control: form.control, name });

  return (
    <FieldFrame form={form} name={name} icon={icon}>
      <TextInput
        aria-label={t(`common.fields.${name}`)}
        placeholder={t(`edit.placeholders.${name}`)}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        returnKeyType={nextRef ? 'next' : 'done'}
        submitBehavior={nextRef ? 'submit' : 'blurAndSubmit'}
        style={[styles.input, field.value === '' && styles.emptyInput, style]}
        value={field.value}
        onChangeText={text => form.setField(name, text)}
        onSubmitEditing={() => nextRef?.current?.focus()}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding and negative margins extend the touch target over the label and the row's edge.
  input: {
    ...typography.bodyStrong,
    marginTop: -spacing.xl,
    paddingTop: spacing.xl,
    marginBottom: -spacing.s,
    paddingBottom: spacing.s,
    paddingHorizontal: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
  emptyInput: { fontWeight: typography.body.fontWeight },
}));
