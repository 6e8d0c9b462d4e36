import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { getAddress } from '../../../domain/address';
import type { Interview } from '../../../domain/interview';
import type { InterviewActions } from '../hooks/useInterviewActions';

export interface CardAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

/** Up to two ways to get to the interview, the most direct one first. */
export function listJoinActions(
  interview: Interview,
  actions: InterviewActions,
  t: TFunction,
): CardAction[] {
  const address = getAddress(interview);
  if (address) {
    return [{ label: t('common.openMap'), icon: MapIcon, onPress: () => actions.openMap(address) }];
  }

  const { meetingUrl, meetingId } = interview;
  const joinActions: CardAction[] = [];
  if (meetingUrl) {
    joinActions.push({
      label: t('common.openLink'),
      icon: ExternalLink,
      onPress: () => actions.openLink(meetingUrl),
    });
  }
  if (meetingId) {
    joinActions.push({
      label: t('common.copyId'),
      icon: Copy,
      onPress: () => actions.copyMeetingId(meetingId),
    });
  }
  return joinActions;
}

export function listRecordActions(
  interview: Interview,
  actions: InterviewActions,
  t: TFunction,
): CardAction[] {
  return [
    { label: t('common.edit'), icon: Pencil, onPress: () => actions.editInterview(interview) },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => actions.deleteInterview(interview),
    },
  ];
}
