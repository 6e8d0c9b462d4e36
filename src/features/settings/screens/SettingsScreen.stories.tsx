import type { Meta, StoryObj } from '@storybook/react';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { action } from 'storybook/actions';
import { SAMPLE_CALENDARS } from '../../../../dev/sampleCalendars';
import { createSampleImportPreview } from '../../../../dev/sampleImport';
import { Dialog, type DialogOptions } from '../../../components/modals/Dialog';
import { DisplayTimeZoneSheet } from '../../../components/modals/DisplayTimeZoneSheet';
import type { Language } from '../../../domain/language';
import { createI18n } from '../../../i18n/createI18n';
import { ImportModeSheet } from '../../backup/components/ImportModeSheet';
import {
  buildInvalidBackupDialog,
  buildMergeLimitDialog,
  buildPartialExportDialog,
  buildReplaceDialog,
} from '../../backup/dialogs';
import { CalendarSheet } from '../../calendarExport/components/CalendarSheet';
import { buildCalendarDialog } from '../../calendarExport/dialogs';
import { ReminderCheckSheetView } from '../../reminders/components/ReminderCheckSheet.view';
import { buildDeleteAllDialog } from '../dialogs';
import { SettingsScreenView } from './SettingsScreen.view';

const meta = {
  title: 'Settings',
  component: SettingsScreenView,
  args: {
    displayTimeZone: 'Europe/Berlin',
    calendarTitle: 'Personal',
    defaultReminderOffsetsMin: [10, 60],
    reminderStatus: 'ready',
    interviewCount: 10,
    isExporting: false,
    isImporting: false,
    canDeleteAll: true,
    onBack: action('onBack'),
    onOpenTimeZones: action('onOpenTimeZones'),
    onOpenCalendars: action('onOpenCalendars'),
    onChangeDefaultReminders: action('onChangeDefaultReminders'),
    onCheckReminders: action('onCheckReminders'),
    onExportBackup: action('onExportBackup'),
    onImportBackup: action('onImportBackup'),
    onDeleteAll: action('onDeleteAll'),
  },
} satisfies Meta<typeof SettingsScreenView>;

export default meta;

type Story = StoryObj<typeof meta>;

const sheetProps = { isOpen: true, onSelect: action('onSelect'), onClose: action('onClose') };

function createOverlayStory(renderOverlay: (language: Language) => ReactNode): Story {
  return {
    render: (args, { globals }) => (
      <>
        <SettingsScreenView {...args} />
        {renderOverlay(globals.language)}
      </>
    ),
  };
}

function createDialogStory(buildOptions: (t: TFunction) => DialogOptions): Story {
  return createOverlayStory(language => (
    <Dialog {...buildOptions(createI18n(language).t)} onClose={action('onClose')} />
  ));
}

function createReminderCheckStory(
  props: Pick<ComponentProps<typeof ReminderCheckSheetView>, 'permissions' | 'hasSyncFailed'>,
): Story {
  return createOverlayStory(() => (
    <ReminderCheckSheetView
      {...sheetProps}
      {...props}
      onFix={action('onFix')}
      onSendTest={action('onSendTest')}
    />
  ));
}

export const Default: Story = {};

export const FirstLaunch: Story = {
  args: { calendarTitle: null, reminderStatus: 'off', interviewCount: 0, canDeleteAll: false },
};

export const Importing: Story = { args: { isImporting: true, reminderStatus: 'needs_check' } };

export const ZoneSheet = createOverlayStory(() => <DisplayTimeZoneSheet {...sheetProps} />);

export const CalendarChoice = createOverlayStory(() => (
  <CalendarSheet {...sheetProps} calendars={SAMPLE_CALENDARS} selectedCalendarId="1" />
));

export const NoWritableCalendar = createOverlayStory(() => (
  <CalendarSheet {...sheetProps} calendars={[]} />
));

export const CalendarDenied = createDialogStory(t => buildCalendarDialog(t, 'denied'));

export const RemindersReady = createReminderCheckStory({
  permissions: {
    areNotificationsAllowed: true,
    areExactAlarmsAllowed: null,
    isBatteryRestricted: null,
    hasVendorPowerSettings: false,
  },
  hasSyncFailed: false,
});

export const RemindersBlocked: Story = {
  ...createReminderCheckStory({
    permissions: {
      areNotificationsAllowed: false,
      areExactAlarmsAllowed: false,
      isBatteryRestricted: true,
      hasVendorPowerSettings: true,
    },
    hasSyncFailed: true,
  }),
  args: { reminderStatus: 'off' },
};

export const MergeOrReplace = createOverlayStory(() => (
  <ImportModeSheet {...sheetProps} preview={createSampleImportPreview()} />
));

export const ReplaceConfirmation = createDialogStory(t =>
  buildReplaceDialog(t, createSampleImportPreview().plans.replace),
);

export const InvalidBackup = createDialogStory(t =>
  buildInvalidBackupDialog(t, { code: 'invalid_record', recordNumber: 3, field: 'startUtc' }),
);

export const MergeOverLimit = createDialogStory(buildMergeLimitDialog);

export const PartialExport = createDialogStory(t => buildPartialExportDialog(t, 1));

export const DeleteAll = createDialogStory(t =>
  buildDeleteAllDialog(t, { recordCount: 10, hasCalendarEvents: true }),
);
