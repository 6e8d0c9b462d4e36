import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { MeetingPlatform } from '../../contract';
import type { ToneName } from '../theme/tokens';
import { Badge } from './ui/Badge';

export const PLATFORM_ICONS: Record<MeetingPlatform, LucideIcon> = {
  zoom: Video,
  teams: Video,
  google_meet: Video,
  tencent_meeting: Video,
  feishu: Video,
  dingtalk: Video,
  phone: Phone,
  onsite: MapPin,
  other: MessagesSquare,
};

export function PlatformBadge({ platform, tone }: { platform: MeetingPlatform; tone?: ToneName }) {
  const { t } = useTranslation();

  return (
    <Badge icon={PLATFORM_ICONS[platform]} label={t(`common.platforms.${platform}`)} tone={tone} />
  );
}
