import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { HeaderBar } from '../../../components/ui/HeaderBar';
import { Screen } from '../../../components/ui/Screen';
import { ScreenContent } from '../../../components/ui/ScreenContent';
import { ReminderBannerView } from './ReminderBanner.view';

const meta: Meta = { title: 'Reminder banner' };

export default meta;

export const AllProblems: StoryObj = {
  render: () => (
    <Screen>
      <HeaderBar />
      <ScreenContent>
        <ReminderBannerView problem="notifications_denied" onFix={action('onFix')} />
        <ReminderBannerView problem="sync_failed" onFix={action('onFix')} />
        <ReminderBannerView problem="exact_alarms_denied" onFix={action('onFix')} />
      </ScreenContent>
    </Screen>
  ),
};
