import { useTranslation } from 'react-i18next';
import { MEETING_PLATFORMS, type MeetingPlatform } from '../../../../../contract';
import { Sheet } from '../../../../components/modals/Sheet';
import { PLATFORM_ICONS } from '../../../../components/PlatformBadge';
import { IconTile } from '../../../../components/ui/IconTile';
import { OptionRow } from '../../../../components/ui/OptionRow';
import { RowGroup } from '../../../../components/ui/RowGroup';

interface PlatformSheetProps {
  isOpen: boolean;
  selectedPlatform: MeetingPlatform;
  onSelect(platform: MeetingPlatform): void;
  onClose(): void;
}

export function PlatformSheet({ isOpen, selectedPlatform, onSelect, onClose }: PlatformSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} title={t('common.fields.platform')} onClose={onClose}>
      <RowGroup>
        {MEETING_PLATFORMS.map(platform => (
          <OptionRow
            key={platform}
            leading={<IconTile icon={PLATFORM_ICONS[platform]} />}
            title={t(`common.platforms.${platform}`)}
            isSelected={platform === selectedPlatform}
            onPress={() => onSelect(platform)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
