import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { useTabStoryProps, type TabStoryArgs } from '../../../../dev/scheduleStories';
import { getDayIndex } from '../lists/dayIndex';
import { CalendarView } from './CalendarScreen.view';

interface CalendarStoryArgs extends TabStoryArgs {
  /** Counts from today. */
  selectedDayOffset: number;
}

function CalendarStory({ selectedDayOffset, ...tabArgs }: CalendarStoryArgs) {
  const tabProps = useTabStoryProps(tabArgs);
  const todayIndex = getDayIndex(tabProps.schedule.nowMs, tabProps.schedule.displayTimeZone);

  return (
    <CalendarView
      {...tabProps}
      todayIndex={todayIndex}
      selectedDayIndex={todayIndex + selectedDayOffset}
      onSelectDay={action('onSelectDay')}
      onSelectMonth={action('onSelectMonth')}
      onSelectToday={action('onSelectToday')}
      onAddInterview={action('onAddInterview')}
    />
  );
}

const meta = { title: 'Tabs/Calendar', component: CalendarStory } satisfies Meta<CalendarStoryArgs>;

export default meta;

type Story = StoryObj<typeof meta>;

export const EmptyDay: Story = { args: { selectedDayOffset: 2 } };

export const FilledDay: Story = { args: { selectedDayOffset: 0 } };

export const PastDay: Story = { args: { selectedDayOffset: -14 } };

export const Conflict: Story = { args: { selectedDayOffset: 1 } };

export const SixWeekMonth: Story = { args: { selectedDayOffset: 19 } };

export const LongNames: Story = { args: { selectedDayOffset: 1, hasLongNames: true } };

export const TwelveHourClock: Story = {
  args: { selectedDayOffset: 1 },
  parameters: { locale: { uses24HourClock: false, firstWeekday: 0 } },
};
