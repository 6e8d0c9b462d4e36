import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import type { DateTimePickerProps } from '../DateTimePicker';
import { convertFromPickerDate, convertToPickerDate, PICKER_TIME_ZONE } from './pickerDate';

/** Sets no `locale`, which would override the user's clock format and first weekday. */
export function IosDateTimePicker({ value, renderSheet }: DateTimePickerProps) {
  const { isDark, colors } = useTheme();
  const [draftValue, setDraftValue] = useState(value);

  return renderSheet(
    <SystemDateTimePicker
      mode="datetime"
      display="inline"
      value={convertToPickerDate(draftValue)}
      timeZoneName={PICKER_TIME_ZONE}
      accentColor={colors.primaryText}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.picker}
      onValueChange={(_event, date) => setDraftValue(convertFromPickerDate(date))}
    />,
    draftValue,
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
