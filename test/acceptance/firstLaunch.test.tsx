import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

describe('on a fresh install', () => {
  beforeEach(() => renderApp());

  it('shows the empty state of Upcoming with both ways to add an interview', () => {
    expect(screen.getByText('No upcoming interviews')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Paste invitation' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
  });

  it('shows no warning', () => {
    expect(screen.queryByText(/Reminders|can't be read/)).toBeNull();
  });

  it('shows an empty Calendar', async () => {
    await pressButton('Calendar');

    expect(screen.getByText('Nothing scheduled')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /interview/ })).toBeNull();
  });

  it('shows an empty History', async () => {
    await pressButton('History');

    expect(screen.getByText('No past interviews yet')).toBeOnTheScreen();
  });
});
