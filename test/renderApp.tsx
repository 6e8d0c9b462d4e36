import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../App';
import type { LocalePreferences } from '../src/services/DeviceLocale';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { PHONE_METRICS } from './phoneMetrics';
import { seedStorage } from './seedStorage';
import { flushUpdates } from './userActions';

type RenderOptions = Parameters<typeof seedStorage>[1] & {
  locale?: Partial<LocalePreferences>;
  fontScale?: number;
  /** Pass services to change a fake before the launch. */
  services?: FakeServices;
};

/** Launches the whole App on fakes. The clock starts on Wednesday 2027-05-12, 13:18 in Berlin. */
export async function renderApp({
  interviews,
  settings,
  locale,
  fontScale = 1,
  services = createFakeServices(),
}: RenderOptions = {}): Promise<FakeServices> {
  Dimensions.set({ window: { ...PHONE_METRICS.frame, scale: 3, fontScale } });
  Object.assign(services.deviceLocale.preferences, locale);
  if (interviews || settings) {
    await seedStorage(services.keyValueStore, { interviews, settings });
  }
  render(<App services={services} initialMetrics={PHONE_METRICS} />);
  await flushUpdates();
  return services;
}

export async function relaunchApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await renderApp({ services });
}
