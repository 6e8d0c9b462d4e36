import { settingsSchema, type Settings, type SettingsChanges } from '../domain/settings';
import { parseStoredValue, serializeSettings, SETTINGS_KEY } from './entries';
import type { Entry, GenerationStore } from './GenerationStore';

export class SettingsRepository {
  /** `onChange` receives the stored settings after each load and each successful write. */
  constructor(
    private readonly store: GenerationStore,
    private readonly defaultSettings: Settings,
    private readonly onChange: (settings: Settings) => void,
  ) {}

  loadSettings(): Promise<Settings> {
    return this.store.runExclusive(async () => {
      const settings = await this.readSettings();
      this.onChange(settings);
      return settings;
    });
  }

  updateSettings(changes: SettingsChanges): Promise<void> {
    return this.store.runExclusive(() =>
      this.writeSettings(changes, entry => this.store.writeEntries([entry])),
    );
  }

  /** For a caller inside the write queue, whose `writeEntry` may write other entries as well. */
  async writeSettings(
    changes: SettingsChanges,
    writeEntry: (entry: Entry) => Promise<void>,
  ): Promise<void> {
    const settings = settingsSchema.parse({ ...(await this.readSettings()), ...changes });
    await writeEntry(serializeSettings(settings));
    this.onChange(settings);
  }

  private async readSettings(): Promise<Settings> {
    const value = await this.store.readValue(SETTINGS_KEY);
    const settings = value === null ? null : parseStoredValue(value, settingsSchema);
    return settings ?? this.defaultSettings;
  }
}
