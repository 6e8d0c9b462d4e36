import type { Meta, StoryObj } from '@storybook/react';
import { useState } from 'react';
import { action } from 'storybook/actions';
import { useTabStoryProps, type TabStoryArgs } from '../../../../dev/scheduleStories';
import { EMPTY_HISTORY_FILTER, type HistoryFilter } from '../lists/historyItems';
import { HistoryView } from './HistoryScreen.view';

interface HistoryStoryArgs extends TabStoryArgs {
  initialFilter?: HistoryFilter;
}

function HistoryStory({ initialFilter = EMPTY_HISTORY_FILTER, ...tabArgs }: HistoryStoryArgs) {
  const [filter, setFilter] = useState(initialFilter);

  return (
    <HistoryView
      {...useTabStoryProps(tabArgs)}
      filter={filter}
      onChangeFilter={setFilter}
      onMarkOutcome={action('onMarkOutcome')}
    />
  );
}

const meta = { title: 'Tabs/History', component: HistoryStory } satisfies Meta<HistoryStoryArgs>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = { args: { sampleNames: [] } };

export const Filled: Story = {};

export const Filtered: Story = { args: { initialFilter: { query: '', outcome: 'passed' } } };

export const NoSearchMatch: Story = { args: { initialFilter: { query: 'Zephyr', outcome: null } } };

export const LongNames: Story = { args: { hasLongNames: true } };
