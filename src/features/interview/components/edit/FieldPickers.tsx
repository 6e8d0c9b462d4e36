import { useWatch, type PathValue } from 'react-hook-form';
import { TimeZoneSheet } from '../../../../components/modals/TimeZoneSheet';
import { DAY_MS } from '../../../../domain/timeRange';
import { getWallTime } from '../../../../domain/wallTime';
import type { FormValues } from '../../form/formSchema';
import { useFormTiming } from '../../form/useFormTiming';
import type { InterviewForm } from '../../form/useInterviewForm';
import { DurationSheet } from './DurationSheet';
import { PlatformSheet } from './PlatformSheet';
import { StartPicker } from './StartPicker';

export type PickerName = 'startLocal' | 'timeZone' | 'durationMin' | 'platform';

/** Where the picker opens when the form has no start. Nothing is set until the user confirms. */
const INITIAL_PICKER_TIME = '10:00';

interface FieldPickersProps {
  form: InterviewForm;
  openPicker: PickerName | null;
  nowMs: number;
  initialDate?: string;
  onClose(): void;
}

export function FieldPickers({ form, openPicker, nowMs, initialDate, onClose }: FieldPickersProps) {
  const { startLocal, timeZone, durationMin, range } = useFormTiming(form);
  const platform = useWatch({ control: form.control, name: 'platform' });
  const [tomorrow] = getWallTime(nowMs + DAY_MS, timeZone).split('T');

  function getPickerProps<Name extends PickerName>(name: Name) {
    return {
      isOpen: openPicker === name,
      onClose,
      onSelect(value: PathValue<FormValues, Name>) {
        form.setField(name, value);
        onClose();
      },
    };
  }

  return (
    <>
      <StartPicker
        {...getPickerProps('startLocal')}
        value={startLocal || `${initialDate ?? tomorrow}T${INITIAL_PICKER_TIME}`}
      />
      <TimeZoneSheet
        {...getPickerProps('timeZone')}
        selectedTimeZone={timeZone}
        referenceMs={range?.startMs}
      />
      <DurationSheet {...getPickerProps('durationMin')} durationMin={durationMin} />
      <PlatformSheet {...getPickerProps('platform')} selectedPlatform={platform} />
    </>
  );
}
