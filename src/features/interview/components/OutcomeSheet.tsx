import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import { OUTCOME_APPEARANCE } from '../../../components/OutcomeBadge';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { OptionRow } from '../../../components/ui/OptionRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { OUTCOMES, type Interview, type Outcome } from '../../../domain/interview';

const FINAL_OUTCOMES = OUTCOMES.filter(outcome => outcome !== 'pending');

interface OutcomeSheetProps {
  isOpen: boolean;
  interview: Interview;
  onSelect(outcome: Outcome): void;
  onClose(): void;
}

export function OutcomeSheet({ isOpen, interview, onSelect, onClose }: OutcomeSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={t('common.markOutcome')}
      subtitle={interview.company}
      onClose={onClose}
    >
      <RowGroup>
        {FINAL_OUTCOMES.map(outcome => (
          <OptionRow
            key={outcome}
            leading={<IconTile {...OUTCOME_APPEARANCE[outcome]} />}
            title={t(`common.outcomes.${outcome}`)}
            isSelected={outcome === interview.outcome}
            onPress={() => onSelect(outcome)}
          />
        ))}
      </RowGroup>
      {interview.outcome !== 'pending' && (
        <Button
          variant="neutral"
          label={t('detail.clearOutcome')}
          onPress={() => onSelect('pending')}
        />
      )}
    </Sheet>
  );
}
