import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/ui/ActionRow';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { ScreenContent } from '../../../components/ui/ScreenContent';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { getAddress } from '../../../domain/address';
import type { Interview } from '../../../domain/interview';
import type { MeetingActions } from '../../../hooks/useMeetingActions';
import { ConflictBanner } from '../components/detail/ConflictBanner';
import { MeetingCard } from '../components/detail/MeetingCard';
import { RoundRow } from '../components/detail/RoundRow';
import { SummaryCard } from '../components/detail/SummaryCard';
import { getMainActionName, type DetailActionName } from '../mainAction';
import { styles } from './DetailScreen.styles';

interface DetailScreenViewProps {
  interview: Interview;
  conflicts: readonly Interview[];
  otherRounds: readonly Interview[];
  hasCalendarEvent: boolean;
  displayTimeZone: string;
  nowMs: number;
  meetingActions: MeetingActions;
  onBack(): void;
  onEdit(): void;
  onOpenInterview(interviewId: string): void;
  onAddToCalendar(): void;
  onMarkOutcome(): void;
  onAddNextRound(): void;
  onDelete(): void;
}

interface DetailAction {
  name: DetailActionName;
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

export function DetailScreenView(props: DetailScreenViewProps) {
  const { interview, conflicts, otherRounds, displayTimeZone, nowMs, onOpenInterview } = props;
  const { t } = useTranslation();
  const actions = useDetailActions(props);
  const mainAction = actions.find(({ name }) => name === getMainActionName(interview, nowMs));

  return (
    <Screen>
      <ScreenHeader
        title={t('detail.title')}
        action={{ label: t('common.edit'), onPress: props.onEdit }}
        onBack={props.onBack}
      />
      <ScreenContent
        footer={
          mainAction && (
            <Button icon={mainAction.icon} label={mainAction.label} onPress={mainAction.onPress} />
          )
        }
      >
        <SummaryCard interview={interview} displayTimeZone={displayTimeZone} nowMs={nowMs} />
        {conflicts.length > 0 && (
          <ConflictBanner
            conflicts={conflicts}
            displayTimeZone={displayTimeZone}
            onOpenInterview={onOpenInterview}
          />
        )}
        <MeetingCard interview={interview} actions={props.meetingActions} />
        {interview.notes !== '' && (
          <Card isPadded style={styles.notes}>
            <AppText variant="label" color="secondaryText">
              {t('common.fields.notes')}
            </AppText>
            <AppText selectable>{interview.notes}</AppText>
          </Card>
        )}
        {otherRounds.length > 0 && (
          <>
            <SectionLabel>{t('detail.rounds')}</SectionLabel>
            <RowGroup>
              {otherRounds.map(round => (
                <RoundRow
                  key={round.id}
                  interview={round}
                  displayTimeZone={displayTimeZone}
                  nowMs={nowMs}
                  onPress={() => onOpenInterview(round.id)}
                />
              ))}
            </RowGroup>
          </>
        )}
        <RowGroup>
          <ActionRow
            icon={CalendarPlus}
            tone="neutral"
            title={t('detail.addToCalendar')}
            accessory={
              props.hasCalendarEvent && (
                <Badge tone="success" icon={Check} label={t('detail.addedToCalendar')} />
              )
            }
            onPress={props.onAddToCalendar}
          />
          {actions
            .filter(action => action !== mainAction)
            .map(({ name, icon, label, onPress }) => (
              <ActionRow key={name} icon={icon} tone="neutral" title={label} onPress={onPress} />
            ))}
          <ActionRow
            icon={Trash}
            tone="danger"
            title={t('common.delete')}
            onPress={props.onDelete}
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}

/** The actions that apply to the interview. One is pinned as the main button; the others are rows. */
function useDetailActions({
  interview,
  meetingActions,
  onMarkOutcome,
  onAddNextRound,
}: DetailScreenViewProps): DetailAction[] {
  const { t } = useTranslation();
  const { meetingUrl, outcome } = interview;
  const address = getAddress(interview);
  const actions: DetailAction[] = [
    {
      name: 'markOutcome',
      icon: CircleCheck,
      label: t('common.markOutcome'),
      onPress: onMarkOutcome,
    },
  ];
  if (outcome === 'passed') {
    actions.push({
      name: 'addNextRound',
      icon: Plus,
      label: t('detail.addNextRound'),
      onPress: onAddNextRound,
    });
  }
  if (meetingUrl) {
    actions.push({
      name: 'openLink',
      icon: ExternalLink,
      label: t('common.openLink'),
      onPress: () => meetingActions.openLink(meetingUrl),
    });
  }
  if (address) {
    actions.push({
      name: 'openMap',
      icon: MapIcon,
      label: t('common.openMap'),
      onPress: () => meetingActions.openMap(address),
    });
  }
  return actions;
}
