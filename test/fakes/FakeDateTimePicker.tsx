import { useState } from 'react';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** Takes the wall time as typed text. */
export function FakeDateTimePicker({ value, renderSheet }: DateTimePickerProps) {
  const [draftValue, setDraftValue] = useState(value);

  return renderSheet(
    <TextInput aria-label="Wall time" value={draftValue} onChangeText={setDraftValue} />,
    draftValue,
  );
}
