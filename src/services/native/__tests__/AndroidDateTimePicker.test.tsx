import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '2027-03-10T14:00',
  uses24HourClock: true,
  firstWeekday: 1,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function confirmOpenDialog(isoInstant) {
  getOpenDialog().onValueChange({}, new Date(isoInstant));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
});

it('opens the date dialog with the wall time in UTC', () => {
  expect(getOpenDialog()).toMatchObject({
    mode: 'date',
    value: new Date('2027-03-10T14:00:00Z'),
    timeZoneName: 'UTC',
    firstDayOfWeek: 1,
  });
});

it('opens the time dialog on the selected date', () => {
  confirmOpenDialog('2027-03-14T14:00:00Z');

  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: new Date('2027-03-14T14:00:00Z'),
    timeZoneName: 'UTC',
    is24Hour: true,
  });
});

it('confirms the wall time once, after the time dialog', () => {
  confirmOpenDialog('2027-03-14T14:00:00Z');
  confirmOpenDialog('2027-03-14T02:30:00Z');

  expect(props.onConfirm.mock.calls).toEqual([['2027-03-14T02:30']]);
});

it('cancels when the date dialog is dismissed', () => {
  getOpenDialog().onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when the time dialog is dismissed', () => {
  confirmOpenDialog('2027-03-14T14:00:00Z');

  getOpenDialog().onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when a dialog fails to open', () => {
  getOpenDialog().onError(new Error('E_NO_ACTIVITY'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its callbacks change', () => {
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes both dialogs when it is unmounted', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['time']]);
});
