import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { ExtractionResult } from '../../../../contract';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import { appendParagraph } from '../../../domain/text';
import { getTimeZoneCity } from '../../../domain/timeZones';
import type { WallTime } from '../../../domain/wallTime';
import { useFormatter } from '../../../hooks/useFormatter';
import { getFieldFlags, type FieldFlags } from './fieldFlags';
import { createFormSchema, type FieldName, type FormValues } from './formSchema';
import { applyExtraction, getExtractedTimeZone } from './formValues';
import { useFieldScroller } from './useFieldScroller';

export type InterviewForm = ReturnType<typeof useInterviewForm>;

/** The form starts with `result`, when there is one, applied to `baseValues`. */
export function useInterviewForm(baseValues: FormValues, result?: ExtractionResult) {
  const { t } = useTranslation();
  const { language } = useLocalePreferences();
  const { formatWallTime } = useFormatter();
  const schema = useMemo(() => createFormSchema(t), [t]);
  const scroller = useFieldScroller();
  const offeredSlots = result?.startLocal
    ? [...new Set([result.startLocal, ...result.alternativeStartsLocal])]
    : [];
  const [defaultValues] = useState(getDefaultValues);
  const [flags, setFlags] = useState<FieldFlags>(() =>
    result ? getFieldFlags(result, baseValues) : {},
  );
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
    shouldFocusError: false,
  });
  const { isDirty, isSubmitted } = formState;

  function describeOtherSlots(selectedSlot: WallTime): string {
    const timeZone = result && getExtractedTimeZone(result);
    const zoneSuffix = timeZone ? ` (${getTimeZoneCity(timeZone, language)})` : '';
    const slots = offeredSlots.filter(slot => slot !== selectedSlot).map(formatWallTime);
    return slots.length > 0 ? t('edit.otherSlots', { slots: slots.join('; ') + zoneSuffix }) : '';
  }

  function getDefaultValues(): FormValues {
    const values = result ? applyExtraction(baseValues, result) : baseValues;
    return {
      ...values,
      notes: appendParagraph(values.notes, describeOtherSlots(values.startLocal)),
    };
  }

  function clearFlag(name: FieldName) {
    if (flags[name]) {
      setFlags(currentFlags => ({ ...currentFlags, [name]: undefined }));
    }
  }

  function setField<Name extends FieldName>(name: Name, value: PathValue<FormValues, Name>) {
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    clearFlag(name);
  }

  /** Also rewrites the list of other slots in the notes, unless the user has edited it. */
  function selectSlot(slot: WallTime) {
    const notes = getValues('notes');
    const oldParagraph = offeredSlots
      .map(describeOtherSlots)
      .find(paragraph => notes.includes(paragraph));
    if (oldParagraph) {
      setField('notes', notes.replace(oldParagraph, describeOtherSlots(slot)));
    }
    setField('startLocal', slot);
  }

  function submitForm(onValid: (values: FormValues) => Promise<void>): Promise<void> {
    return handleSubmit(onValid, errors => {
      const [firstInvalidField] = schema.keyof().options.filter(name => errors[name]);
      scroller.scrollToField(firstInvalidField);
      AccessibilityInfo.announceForAccessibility(errors[firstInvalidField]?.message ?? '');
    })();
  }

  return {
    control,
    flags,
    offeredSlots,
    isDirty,
    scroller,
    clearFlag,
    setField,
    selectSlot,
    submitForm,
  };
}
