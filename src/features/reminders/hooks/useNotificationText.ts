import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import { getTimeRange } from '../../../domain/timeRange';
import { getTimeZoneCity } from '../../../domain/timeZones';
import { joinLabels } from '../../../domain/text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import type { NotificationText } from '../syncReminders';

export function useNotificationText(): NotificationText {
  const { t } = useTranslation();
  const { language } = useLocalePreferences();
  const { formatDateTime } = useFormatter();
  const displayTimeZone = useDisplayTimeZone();

  return useMemo(
    () => ({
      labels: {
        channelName: t('reminders.notification.channelName'),
        actionTitles: { open_link: t('common.openLink'), copy_id: t('common.copyId') },
      },
      // The time is absolute and names its zone: a notification can be late, or be read abroad.
      getContent: interview => ({
        title: t('reminders.notification.title', {
          name: joinLabels(interview.company, interview.round),
        }),
        body: joinLabels(
          t('reminders.notification.time', {
            dateTime: formatDateTime(getTimeRange(interview).startMs, displayTimeZone),
            city: getTimeZoneCity(displayTimeZone, language),
          }),
          interview.platform === 'other' ? null : t(`common.platforms.${interview.platform}`),
          interview.location,
        ),
      }),
    }),
    [t, language, formatDateTime, displayTimeZone],
  );
}
