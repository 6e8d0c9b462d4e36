import { REMINDER_OFFSET_CHOICES_MIN } from '../domain/interview';
import { useFormatter } from '../hooks/useFormatter';
import { Chip } from './ui/Chip';
import { WrapRow } from './ui/WrapRow';

interface ReminderOffsetChipsProps {
  offsetsMin: number[];
  onChange(offsetsMin: number[]): void;
}

function sortUniqueOffsets(offsetsMin: number[]): number[] {
  return [...new Set(offsetsMin)].sort((first, second) => first - second);
}

export function ReminderOffsetChips({ offsetsMin, onChange }: ReminderOffsetChipsProps) {
  const { formatDuration } = useFormatter();
  // An imported backup can hold offsets other than the standard choices.
  const choicesMin = sortUniqueOffsets([...REMINDER_OFFSET_CHOICES_MIN, ...offsetsMin]);

  function toggleOffset(choiceMin: number) {
    onChange(
      offsetsMin.includes(choiceMin)
        ? offsetsMin.filter(offsetMin => offsetMin !== choiceMin)
        : sortUniqueOffsets([...offsetsMin, choiceMin]),
    );
  }

  return (
    <WrapRow>
      {choicesMin.map(choiceMin => (
        <Chip
          key={choiceMin}
          role="checkbox"
          label={formatDuration(choiceMin)}
          isSelected={offsetsMin.includes(choiceMin)}
          onPress={() => toggleOffset(choiceMin)}
        />
      ))}
    </WrapRow>
  );
}
