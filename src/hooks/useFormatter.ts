import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalePreferences } from '../contexts/LocaleContext';
import { createFormatter, type Formatter } from '../i18n/createFormatter';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { language, uses24HourClock } = useLocalePreferences();

  return useMemo(
    () => createFormatter(t, language, uses24HourClock),
    [t, language, uses24HourClock],
  );
}
