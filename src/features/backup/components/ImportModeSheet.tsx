import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import { useFormatter } from '../../../hooks/useFormatter';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import type { ImportMode, ImportPreview } from '../importBackup';
import { ImportModeCard } from './ImportModeCard';

interface ImportModeSheetProps {
  isOpen: boolean;
  preview: ImportPreview;
  onSelect(mode: ImportMode): void;
  onClose(): void;
}

export function ImportModeSheet({ isOpen, preview, onSelect, onClose }: ImportModeSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const displayTimeZone = useDisplayTimeZone();
  const { backup, plans } = preview;
  const contents = t('common.interviewCount', { count: backup.interviews.length });
  const subtitle =
    backup.exportedAt === null
      ? contents
      : t('backup.contentsWithDate', {
          contents,
          date: formatDate(Date.parse(backup.exportedAt), displayTimeZone),
        });

  /** The cards can still be tapped while the sheet slides away. */
  function selectMode(mode: ImportMode) {
    if (isOpen) {
      onSelect(mode);
    }
  }

  return (
    <Sheet isOpen={isOpen} title={t('backup.sheetTitle')} subtitle={subtitle} onClose={onClose}>
      <ImportModeCard mode="merge" plan={plans.merge} onPress={() => selectMode('merge')} />
      <ImportModeCard mode="replace" plan={plans.replace} onPress={() => selectMode('replace')} />
    </Sheet>
  );
}
