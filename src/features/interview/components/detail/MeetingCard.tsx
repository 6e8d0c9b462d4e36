import Bell from 'lucide-react-native/icons/bell';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/ui/RowGroup';
import type { Interview } from '../../../../domain/interview';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { MeetingActions } from '../../../../hooks/useMeetingActions';
import { ValueRow } from './ValueRow';

interface MeetingCardProps {
  interview: Interview;
  actions: MeetingActions;
}

export function MeetingCard({ interview, actions }: MeetingCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatList } = useFormatter();
  const { meetingUrl, meetingId, passcode, location, reminderOffsetsMin } = interview;
  const offsets = formatList(reminderOffsetsMin.map(formatDuration));

  return (
    <RowGroup>
      {meetingUrl && (
        <ValueRow
          icon={Link}
          label={t('common.fields.meetingUrl')}
          value={meetingUrl.replace(/^https:\/\//, '')}
          numberOfLines={1}
          onCopy={() => actions.copyText(meetingUrl)}
        />
      )}
      {meetingId && (
        <ValueRow
          icon={Hash}
          label={t('common.fields.meetingId')}
          value={meetingId}
          copyLabel={t('common.copyId')}
          onCopy={() => actions.copyMeetingId(meetingId)}
        />
      )}
      {passcode && (
        <ValueRow
          icon={KeyRound}
          label={t('common.fields.passcode')}
          value={passcode}
          onCopy={() => actions.copyText(passcode)}
        />
      )}
      {location && (
        <ValueRow
          icon={MapPin}
          label={t('common.fields.location')}
          value={location}
          onCopy={() => actions.copyText(location)}
        />
      )}
      <ValueRow
        icon={Bell}
        label={t('common.fields.reminderOffsetsMin')}
        value={offsets ? t('detail.remindersBefore', { offsets }) : t('detail.noReminders')}
      />
    </RowGroup>
  );
}
