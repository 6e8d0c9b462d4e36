import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { useTabStoryProps, type TabStoryArgs } from '../../../../dev/scheduleStories';
import { ReminderBannerView } from '../../reminders';
import type { ReminderProblem } from '../../reminders/reminderStatus';
import { UpcomingView } from './UpcomingScreen.view';

interface UpcomingStoryArgs extends TabStoryArgs {
  reminderProblem?: ReminderProblem;
}

function UpcomingStory({ reminderProblem, ...tabArgs }: UpcomingStoryArgs) {
  return (
    <UpcomingView
      {...useTabStoryProps(tabArgs)}
      reminderBanner={
        reminderProblem && <ReminderBannerView problem={reminderProblem} onFix={action('onFix')} />
      }
      onImportInvitation={action('onImportInvitation')}
      onEnterManually={action('onEnterManually')}
    />
  );
}

const meta = { title: 'Tabs/Upcoming', component: UpcomingStory } satisfies Meta<UpcomingStoryArgs>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Loading: Story = { args: { loadStatus: 'pending' } };

export const Empty: Story = { args: { sampleNames: [] } };

export const Filled: Story = {};

export const InProgress: Story = { args: { nowMs: Date.parse('2027-05-12T15:04+02:00') } };

export const Conflict: Story = { args: { nowMs: Date.parse('2027-05-13T09:18+02:00') } };

export const NextByPhone: Story = { args: { sampleNames: ['phone', 'onsite', 'otherZone'] } };

export const NextOnSite: Story = { args: { sampleNames: ['onsite', 'otherZone'] } };

export const NotificationsDenied: Story = { args: { reminderProblem: 'notifications_denied' } };

export const ExactAlarmsDenied: Story = { args: { reminderProblem: 'exact_alarms_denied' } };

export const StorageError: Story = { args: { loadStatus: 'error' } };

export const UnreadableRecords: Story = { args: { invalidRecordCount: 2 } };

export const LongNames: Story = {
  args: { hasLongNames: true, displayTimeZone: 'America/North_Dakota/New_Salem' },
};

export const TwelveHourClock: Story = {
  args: { displayTimeZone: 'Australia/Sydney' },
  parameters: { locale: { uses24HourClock: false } },
};
