import { createContext, useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { createI18n } from '../i18n/createI18n';
import type { LocalePreferences } from '../services/DeviceLocale';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const LocaleContext = createContext<LocalePreferences | null>(null);

export function LocaleProvider({ children }: PropsWithChildren) {
  const { deviceLocale } = useServices();
  const [preferences, setPreferences] = useState(() => deviceLocale.getPreferences());
  const i18n = useMemo(() => createI18n(preferences.language), [preferences.language]);

  useForegroundEffect(() => {
    const currentPreferences = deviceLocale.getPreferences();
    if (!shallow(preferences, currentPreferences)) {
      setPreferences(currentPreferences);
    }
  });

  return (
    <LocaleContext value={preferences}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocalePreferences(): LocalePreferences {
  return useRequiredContext(LocaleContext, 'LocaleProvider');
}
