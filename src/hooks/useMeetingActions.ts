import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/modals/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import { normalizeMeetingId } from '../domain/meeting';

export interface MeetingActions {
  copyText(text: string): void;
  copyMeetingId(meetingId: string): void;
  /** `meetingUrl` comes from an Interview, whose schema admits only http and https. */
  openLink(meetingUrl: string): void;
  openMap(location: string): void;
}

export function useMeetingActions(): MeetingActions {
  const { t } = useTranslation();
  const { clipboard, linking } = useServices();

  return useMemo(() => {
    function copyText(text: string) {
      clipboard.writeText(text);
      showToast(t('common.copied'));
    }

    return {
      copyText,
      copyMeetingId: meetingId => copyText(normalizeMeetingId(meetingId)),
      openLink: meetingUrl =>
        linking.openUrl(meetingUrl).catch(() => showToast(t('common.openLinkFailed'), 'error')),
      openMap: location =>
        linking.openMap(location).catch(() => showToast(t('common.openMapFailed'), 'error')),
    };
  }, [t, clipboard, linking]);
}
