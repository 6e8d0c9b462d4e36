import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyAvatar } from '../../../components/CompanyAvatar';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { OptionRow } from '../../../components/ui/OptionRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { Interview } from '../../../domain/interview';
import { joinLabels } from '../../../domain/text';
import { useFormatter } from '../../../hooks/useFormatter';
import type { InterviewMatch } from '../matchInterviews';
import { MatchCard } from './MatchCard';

type MatchAction = 'add' | 'update' | 'open' | 'markCancelled';

/** The first action is the main button. */
const ACTIONS_BY_KIND: Record<InterviewMatch['kind'], MatchAction[]> = {
  reschedule: ['update', 'add'],
  update: ['update', 'add'],
  related: ['add', 'update'],
  duplicate: ['open'],
  cancellation: ['markCancelled', 'add'],
};

interface MatchSheetProps {
  isOpen: boolean;
  matches: InterviewMatch[];
  displayTimeZone: string;
  onAdd(): void;
  onUpdate(interview: Interview): void;
  onOpen(interview: Interview): void;
  onMarkCancelled(interview: Interview): void;
  onClose(): void;
}

export function MatchSheet({
  isOpen,
  matches,
  displayTimeZone,
  onAdd,
  onUpdate,
  onOpen,
  onMarkCancelled,
  onClose,
}: MatchSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [selectedMatch, setSelectedMatch] = useState<InterviewMatch | null>(null);
  // A selection that was made for an earlier message is not among `matches`.
  const match =
    matches.length === 1 ? matches[0] : matches.find(option => option === selectedMatch);
  const handlers = { add: onAdd, update: onUpdate, open: onOpen, markCancelled: onMarkCancelled };

  function renderOption(option: InterviewMatch) {
    const { id, company, position, round, startUtc } = option.interview;
    return (
      <OptionRow
        key={id}
        leading={<CompanyAvatar company={company} />}
        title={joinLabels(company, round || position)}
        subtitle={formatDateTime(Date.parse(startUtc), displayTimeZone)}
        isSelected={option === match}
        onPress={() => setSelectedMatch(option)}
      />
    );
  }

  function renderButton(action: MatchAction, isMain: boolean, onPress: () => void) {
    return (
      <Button
        key={action}
        variant={isMain ? 'primary' : 'neutral'}
        label={t(`importing.match.${action}`)}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(`importing.match.titles.${match?.kind ?? 'selection'}`)}
      subtitle={match?.kind === 'related' ? t('importing.match.relatedHint') : undefined}
      onClose={onClose}
    >
      {matches.length > 1 && <RowGroup>{matches.map(renderOption)}</RowGroup>}
      {match && <MatchCard match={match} displayTimeZone={displayTimeZone} />}
      {match
        ? ACTIONS_BY_KIND[match.kind].map((action, index) =>
            renderButton(action, index === 0, () => handlers[action](match.interview)),
          )
        : renderButton(
            'add',
            matches.every(({ kind }) => kind === 'related'),
            onAdd,
          )}
    </Sheet>
  );
}
