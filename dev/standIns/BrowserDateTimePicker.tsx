import { useState, type CSSProperties } from 'react';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { radius, spacing } from '../../src/theme/tokens';
import { useTheme } from '../../src/theme/useTheme';

export function BrowserDateTimePicker({ value, renderSheet }: DateTimePickerProps) {
  const { colors } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  const style: CSSProperties = {
    padding: spacing.l,
    border: 'none',
    borderRadius: radius.button,
    background: colors.neutralFill,
    color: colors.text,
    font: '600 17px Pretendard',
  };

  return renderSheet(
    <input
      type="datetime-local"
      aria-label="Wall time"
      max="9999-12-31T23:59"
      style={style}
      defaultValue={value}
      // An incomplete entry reads as an empty string.
      onChange={event => setDraftValue(event.target.value || draftValue)}
    />,
    draftValue,
  );
}
