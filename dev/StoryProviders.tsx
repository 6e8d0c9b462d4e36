import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import { AppProviders } from '../src/contexts/AppProviders';
import type { Interview } from '../src/domain/interview';
import type { Language } from '../src/domain/language';
import type { AppServices } from '../src/services/AppServices';
import type { LocalePreferences } from '../src/services/DeviceLocale';
import { createFakeServices } from '../test/createFakeServices';
import { seedStorage } from '../test/seedStorage';

/** What a story can set in its `parameters`. */
interface StoryParameters {
  locale?: Partial<LocalePreferences>;
  /** The stored interviews, for components that read them through hooks. */
  getInterviews?(language: Language): Interview[];
  services?: Partial<AppServices>;
  initialMetrics?: Metrics;
}

async function createStoryServices(language: Language, parameters: StoryParameters) {
  const services = createFakeServices();
  Object.assign(services.deviceLocale.preferences, { language }, parameters.locale);
  await seedStorage(services.keyValueStore, { interviews: parameters.getInterviews?.(language) });
  return { ...services, ...parameters.services };
}

interface StoryProvidersProps extends PropsWithChildren {
  language: Language;
  parameters: StoryParameters;
}

export function StoryProviders({ language, parameters, children }: StoryProvidersProps) {
  const [services, setServices] = useState<AppServices | null>(null);
  const loadServices = useEffectEvent(() => createStoryServices(language, parameters));

  useEffect(() => {
    loadServices().then(setServices);
  }, []);

  return (
    services && (
      <AppProviders services={services} initialMetrics={parameters.initialMetrics}>
        {children}
      </AppProviders>
    )
  );
}
