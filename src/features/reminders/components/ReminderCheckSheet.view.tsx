import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import { ActionRow } from '../../../components/ui/ActionRow';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { ReminderPermissions } from '../../../services/NotificationScheduler';
import type { ReminderFix } from '../hooks/useReminderFix';
import { ReminderCheckRow } from './ReminderCheckRow';

interface ReminderCheckSheetViewProps {
  isOpen: boolean;
  /** Null when they could not be read. */
  permissions: ReminderPermissions | null;
  hasSyncFailed: boolean;
  onFix(fix: ReminderFix): void;
  onSendTest(): void;
  onClose(): void;
}

export function ReminderCheckSheetView({
  isOpen,
  permissions,
  hasSyncFailed,
  onFix,
  onSendTest,
  onClose,
}: ReminderCheckSheetViewProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={t('reminders.checkTitle')}
      subtitle={t('reminders.checkSubtitle')}
      onClose={onClose}
    >
      <RowGroup>
        {permissions && (
          <ReminderCheckRow
            icon={Bell}
            fix="notifications"
            hasPassed={permissions.areNotificationsAllowed}
            onFix={onFix}
          />
        )}
        {permissions && permissions.areExactAlarmsAllowed !== null && (
          <ReminderCheckRow
            icon={AlarmClock}
            fix="exact_alarms"
            hasPassed={permissions.areExactAlarmsAllowed}
            onFix={onFix}
          />
        )}
        {permissions && permissions.isBatteryRestricted !== null && (
          <ReminderCheckRow
            icon={BatteryMedium}
            fix="battery"
            hasPassed={!permissions.isBatteryRestricted}
            onFix={onFix}
          />
        )}
        <ReminderCheckRow
          icon={CalendarClock}
          fix="retry_sync"
          hasPassed={!hasSyncFailed}
          onFix={onFix}
        />
        {permissions?.hasVendorPowerSettings && (
          <ActionRow
            icon={Smartphone}
            tone="neutral"
            title={t('reminders.vendorPower.title')}
            subtitle={t('reminders.vendorPower.subtitle')}
            onPress={() => onFix('vendor_power')}
          />
        )}
      </RowGroup>
      <Button
        variant="tint"
        icon={BellRing}
        label={t('reminders.test.send')}
        disabled={!permissions?.areNotificationsAllowed}
        onPress={onSendTest}
      />
    </Sheet>
  );
}
