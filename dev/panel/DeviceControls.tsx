import { seedStorage } from '../../test/seedStorage';
import { SCENARIOS, type ScenarioName } from '../FakeExtractionClient';
import { createSampleInterviews } from '../sampleData';

interface DeviceControlsProps {
  appWindow: Window;
  onChange(): void;
}

export function DeviceControls({ appWindow, onChange }: DeviceControlsProps) {
  const {
    keyValueStore,
    deviceLocale,
    extractionClient,
    networkMonitor,
    notificationScheduler,
    systemCalendar,
  } = appWindow.previewServices;
  const { permissions } = notificationScheduler;

  async function loadSampleData() {
    const { language, timeZone } = deviceLocale.getPreferences();
    await seedStorage(keyValueStore, {
      interviews: createSampleInterviews(language, Date.now(), timeZone),
    });
    appWindow.location.reload();
  }

  /** On a phone, these settings change while the app is in the background. */
  function simulateForeground() {
    appWindow.document.dispatchEvent(new Event('visibilitychange'));
    onChange();
  }

  return (
    <form onChange={simulateForeground}>
      <label>
        Extraction
        <select
          value={extractionClient.source}
          onChange={event => (extractionClient.source = event.target.value as ScenarioName)}
        >
          <option value="server">real server</option>
          {Object.keys(SCENARIOS).map(scenarioName => (
            <option key={scenarioName}>{scenarioName}</option>
          ))}
        </select>
      </label>
      <Toggle
        label="Online"
        isOn={networkMonitor.isOnline}
        onChange={isOn => networkMonitor.setIsOnline(isOn)}
      />
      <Toggle
        label="Notifications allowed"
        isOn={permissions.areNotificationsAllowed}
        onChange={isOn => (permissions.areNotificationsAllowed = isOn)}
      />
      <Toggle
        label="Exact alarms allowed"
        isOn={permissions.areExactAlarmsAllowed === true}
        onChange={isOn => (permissions.areExactAlarmsAllowed = isOn)}
      />
      <Toggle
        label="Calendar allowed"
        isOn={systemCalendar.isPermissionGranted}
        onChange={isOn => (systemCalendar.isPermissionGranted = isOn)}
      />
      <button type="button" onClick={loadSampleData}>
        Replace interviews with sample data
      </button>
    </form>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
