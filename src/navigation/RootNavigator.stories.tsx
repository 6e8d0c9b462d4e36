import { NavigationContainer } from '@react-navigation/native';
import type { Meta, StoryObj } from '@storybook/react';
import { createSampleInterviews } from '../../dev/sampleData';
import { RootNavigator } from './RootNavigator';
import type { TabParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

function NavigatorStory({ tabName }: { tabName: keyof TabParamList }) {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={{ routes: [{ name: 'Tabs', params: { screen: tabName } }] }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

const meta = {
  title: 'Navigator',
  component: NavigatorStory,
  parameters: { getInterviews: createSampleInterviews },
} satisfies Meta<typeof NavigatorStory>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Upcoming: Story = { args: { tabName: 'Upcoming' } };
export const Calendar: Story = { args: { tabName: 'Calendar' } };
export const History: Story = { args: { tabName: 'History' } };
