import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../../components/modals/Sheet';
import { Button } from '../../../../components/ui/Button';
import { useLocalePreferences } from '../../../../contexts/LocaleContext';
import { useServices } from '../../../../contexts/ServicesContext';
import type { WallTime } from '../../../../domain/wallTime';

interface StartPickerProps {
  isOpen: boolean;
  value: WallTime;
  onSelect(value: WallTime): void;
  onClose(): void;
}

export function StartPicker({ isOpen, value, onSelect, onClose }: StartPickerProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { uses24HourClock, firstWeekday } = useLocalePreferences();
  if (!isOpen) {
    return null;
  }

  return (
    <DateTimePicker
      value={value}
      uses24HourClock={uses24HourClock}
      firstWeekday={firstWeekday}
      onConfirm={onSelect}
      onCancel={onClose}
      renderSheet={(control, draftValue) => (
        <Sheet isOpen title={t('common.fields.startLocal')} onClose={onClose}>
          {control}
          <Button label={t('common.done')} onPress={() => onSelect(draftValue)} />
        </Sheet>
      )}
    />
  );
}
