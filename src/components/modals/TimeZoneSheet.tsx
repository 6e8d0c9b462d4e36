import { useTranslation } from 'react-i18next';
import { Sheet } from './Sheet';
import { TimeZoneSheetContent } from './TimeZoneSheetContent';

interface TimeZoneSheetProps {
  isOpen: boolean;
  selectedTimeZone: string;
  /** The instant whose offsets are shown. Defaults to the current time. */
  referenceMs?: number;
  onSelect(timeZone: string): void;
  onClose(): void;
}

export function TimeZoneSheet({
  isOpen,
  selectedTimeZone,
  referenceMs,
  onSelect,
  onClose,
}: TimeZoneSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet layout="list" title={t('common.fields.timeZone')} isOpen={isOpen} onClose={onClose}>
      <TimeZoneSheetContent
        selectedTimeZone={selectedTimeZone}
        referenceMs={referenceMs}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
