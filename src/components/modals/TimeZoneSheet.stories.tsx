import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { Screen } from '../ui/Screen';
import { DisplayTimeZoneSheet } from './DisplayTimeZoneSheet';
import { TimeZoneSheet } from './TimeZoneSheet';

const meta = {
  title: 'Time zone sheet',
  component: TimeZoneSheet,
  decorators: [
    Story => (
      <Screen>
        <Story />
      </Screen>
    ),
  ],
  args: {
    isOpen: true,
    selectedTimeZone: 'Europe/Berlin',
    onSelect: action('onSelect'),
    onClose: action('onClose'),
  },
} satisfies Meta<typeof TimeZoneSheet>;

export default meta;

type Story = StoryObj<typeof meta>;

export const EventZone: Story = {};

export const DisplayZone: Story = {
  render: ({ isOpen, onClose }) => <DisplayTimeZoneSheet isOpen={isOpen} onClose={onClose} />,
};
