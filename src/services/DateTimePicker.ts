import type { ComponentType, ReactNode } from 'react';
import type { WallTime } from '../domain/wallTime';

export interface DateTimePickerProps {
  value: WallTime;
  uses24HourClock: boolean;
  firstWeekday: number;
  onConfirm(value: WallTime): void;
  onCancel(): void;
  /**
   * Wraps an inline control in the app's sheet, whose Done button confirms `draftValue`.
   * A picker that opens system dialogs does not call it.
   */
  renderSheet(control: ReactNode, draftValue: WallTime): ReactNode;
}

/** Opens when it is mounted. The parent unmounts it after `onConfirm` or `onCancel`. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
