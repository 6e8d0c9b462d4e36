import { settingsSchema, type Settings, type SettingsChanges } from '../domain/settings';
import { parseStoredValue, serializeSettings, SETTINGS_KEY } from './entries';
import type { Entry, GenerationStore } from './GenerationStore';

export class SettingsRepository {
  private settings: Settings | null = null;

  /** `onChange` receives the settings after the first read and after each successful write. */
  constructor(
    private readonly store: GenerationStore,
    private readonly defaultSettings: Settings,
    private readonly onChange: (settings: Settings) => void,
  ) {}

  loadSettings(): Promise<Settings> {
    return this.store.runExclusive(() => this.readSettings());
  }

  updateSettings(changes: SettingsChanges): Promise<void> {
    return this.store.runExclusive(() =>
      this.writeSettings(changes, entry => this.store.writeEntries([entry])),
    );
  }

  /** For a caller inside the write queue. Settings that fail validation read as the defaults. */
  async readSettings(): Promise<Settings> {
    if (this.settings !== null) {
      return this.settings;
    }
    const value = await this.store.readValue(SETTINGS_KEY);
    const storedSettings = value === null ? null : parseStoredValue(value, settingsSchema);
    return this.setSettings(storedSettings ?? this.defaultSettings);
  }

  /** For a caller inside the write queue, whose `writeEntry` may write other entries as well. */
  async writeSettings(
    changes: SettingsChanges,
    writeEntry: (entry: Entry) => Promise<void>,
  ): Promise<void> {
    const settings = settingsSchema.parse({ ...(await this.readSettings()), ...changes });
    await writeEntry(serializeSettings(settings));
    this.setSettings(settings);
  }

  private setSettings(settings: Settings): Settings {
    this.settings = settings;
    this.onChange(settings);
    return settings;
  }
}
