import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../DateTimePicker';
import { convertFromPickerDate, convertToPickerDate, PICKER_TIME_ZONE } from './pickerDate';

/** Android has no combined control, so this opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  value,
  uses24HourClock,
  firstWeekday,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(convertFromPickerDate(date)));

  const openDialogs = useEffectEvent(() => {
    const sharedOptions = {
      timeZoneName: PICKER_TIME_ZONE,
      onDismiss: onCancel,
      onError: onCancel,
    };

    function openTimeDialog(selectedDate: Date) {
      DateTimePickerAndroid.open({
        ...sharedOptions,
        mode: 'time',
        value: selectedDate,
        is24Hour: uses24HourClock,
        onValueChange: (_event, date) => confirmDate(date),
      });
    }

    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'date',
      value: convertToPickerDate(value),
      firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });

  // The library's component reopens its dialog, and resets the selection, when a callback changes.
  useEffect(() => {
    openDialogs();
    return () => {
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
