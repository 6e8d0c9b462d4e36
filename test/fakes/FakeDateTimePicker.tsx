import { useState } from 'react';
import { Button, TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** Takes the wall time as typed text. Like Android's dialogs, it has its own confirm button. */
export function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  const [draftValue, setDraftValue] = useState(value);

  return (
    <>
      <TextInput aria-label="Wall time" value={draftValue} onChangeText={setDraftValue} />
      <Button title="Done" onPress={() => onConfirm(draftValue)} />
    </>
  );
}
