import { useTranslation } from 'react-i18next';
import type { SettingsChanges } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { Sheet } from './Sheet';
import { TimeZoneSheetContent } from './TimeZoneSheetContent';
import { showToast } from './ToastHost';

interface DisplayTimeZoneSheetProps {
  isOpen: boolean;
  onClose(): void;
}

/** Reads and writes the display zone in the settings. */
export function DisplayTimeZoneSheet({ isOpen, onClose }: DisplayTimeZoneSheetProps) {
  const { t } = useTranslation();
  const { followsDeviceTimeZone, displayTimeZone } = useSettings();
  const updateSettings = useUpdateSettings();

  function saveChoice(changes: SettingsChanges) {
    updateSettings(changes).then(onClose, () => showToast(t('common.saveFailed'), 'error'));
  }

  return (
    <Sheet layout="list" title={t('timeZone.displayTitle')} isOpen={isOpen} onClose={onClose}>
      <TimeZoneSheetContent
        selectedTimeZone={followsDeviceTimeZone ? null : displayTimeZone}
        onSelect={timeZone =>
          saveChoice({ followsDeviceTimeZone: false, displayTimeZone: timeZone })
        }
        onFollowDevice={() => saveChoice({ followsDeviceTimeZone: true })}
      />
    </Sheet>
  );
}
