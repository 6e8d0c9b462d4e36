import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../../../theme/tokens';
import { IosDateTimePicker } from '../IosDateTimePicker';

function renderPicker() {
  const renderSheet = jest.fn(control => control);
  render(<IosDateTimePicker value="2027-03-10T14:00" renderSheet={renderSheet} />);
  return { renderSheet, control: screen.UNSAFE_getByType(SystemDateTimePicker) };
}

it('renders an inline control with the wall time in UTC', () => {
  expect(renderPicker().control.props).toMatchObject({
    mode: 'datetime',
    display: 'inline',
    value: new Date('2027-03-10T14:00:00Z'),
    timeZoneName: 'UTC',
  });
});

it('passes the selected wall time to the sheet as its draft', () => {
  const { renderSheet, control } = renderPicker();

  fireEvent(control, 'valueChange', {}, new Date('2027-03-14T02:30:00Z'));

  expect(renderSheet).toHaveBeenLastCalledWith(expect.anything(), '2027-03-14T02:30');
});

it.each([
  ['light', lightTheme.colors.primaryText],
  ['dark', darkTheme.colors.primaryText],
])('uses the %s theme', (colorScheme, expectedAccentColor) => {
  useColorScheme.mockReturnValue(colorScheme);

  expect(renderPicker().control.props).toMatchObject({
    themeVariant: colorScheme,
    accentColor: expectedAccentColor,
  });
});
