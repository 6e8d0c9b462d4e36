import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { Dialog } from '../../components/modals/Dialog';
import { Screen } from '../../components/ui/Screen';
import { createI18n } from '../../i18n/createI18n';
import { buildCalendarDialog, type CalendarDialogName } from './dialogs';

const meta: Meta<{ name: CalendarDialogName }> = {
  title: 'Calendar event',
  render: ({ name }, { globals }) => (
    <Screen>
      <Dialog
        {...buildCalendarDialog(createI18n(globals.language).t, name)}
        onClose={action('onClose')}
      />
    </Screen>
  ),
};

export default meta;

type Story = StoryObj<typeof meta>;

export const AlreadyAdded: Story = { args: { name: 'alreadyAdded' } };

export const UpdateAfterEdit: Story = { args: { name: 'updateAfterEdit' } };

export const RemoveAfterCancellation: Story = { args: { name: 'remove' } };
