import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crop from 'lucide-react-native/icons/crop';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import type { ImportFailure } from '../hooks/useExtraction';
import type { PickFailure } from '../hooks/useInvitationInput';

const FAILURE_ICONS: Record<ImportFailure, LucideIcon> = {
  offline: WifiOff,
  unreachable: CloudOff,
  timeout: Clock,
  server_busy: Hourglass,
  server_error: ServerCrash,
  too_large: Crop,
  unreadable_image: ImageOff,
  nothing_found: SearchX,
};

interface FailureBannersProps {
  failure: ImportFailure | null;
  pickFailure: PickFailure | null;
  inputKind: 'text' | 'screenshot';
  onOpenSettings(): void;
}

export function FailureBanners({
  failure,
  pickFailure,
  inputKind,
  onOpenSettings,
}: FailureBannersProps) {
  const { t } = useTranslation();
  const settingsAction = { label: t('common.openSettings'), onPress: onOpenSettings };

  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          icon={FAILURE_ICONS[failure]}
          title={t(`importing.failures.${failure}.title`)}
          message={t(`importing.failures.${failure}.message`, {
            inputKept: t(`importing.inputKept.${inputKind}`),
          })}
        />
      )}
      {pickFailure && (
        <Banner
          tone="warning"
          icon={ImageOff}
          title={t(`importing.pickFailures.${pickFailure}.title`)}
          message={t(`importing.pickFailures.${pickFailure}.message`)}
          action={pickFailure === 'permission_denied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}
