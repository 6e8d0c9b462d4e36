import type { Meta, StoryObj } from '@storybook/react';
import { useTranslation } from 'react-i18next';
import { action } from 'storybook/actions';
import { SAMPLE_NOW_MS, SAMPLE_TIME_ZONE } from '../../../../dev/sampleClock';
import {
  createSampleInterview,
  createSampleInterviews,
  type SampleName,
} from '../../../../dev/sampleData';
import { buildInterview } from '../../../../test/buildInterview';
import { Dialog } from '../../../components/modals/Dialog';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import { findConflicts } from '../../../domain/conflicts';
import type { Interview } from '../../../domain/interview';
import { HOUR_MS } from '../../../domain/timeRange';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMeetingActions } from '../../../hooks/useMeetingActions';
import { buildCalendarDialog } from '../../calendarExport/dialogs';
import { MissingInterview } from '../components/detail/MissingInterview';
import { OutcomeSheet } from '../components/OutcomeSheet';
import { buildDeleteDialog } from '../dialogs';
import { findOtherRounds } from '../rounds';
import { DetailScreenView } from './DetailScreen.view';

interface DetailStoryProps {
  sampleName?: SampleName;
  overrides?: Partial<Interview>;
  nowMs?: number;
  overlay?: 'outcomeSheet' | 'deleteDialog' | 'calendarDenied';
}

function DetailStory({
  sampleName = 'next',
  overrides,
  nowMs = SAMPLE_NOW_MS,
  overlay,
}: DetailStoryProps) {
  const { t } = useTranslation();
  const { language } = useLocalePreferences();
  const { formatDateTime } = useFormatter();
  const meetingActions = useMeetingActions();
  const interviews = createSampleInterviews(language);
  const interview = { ...createSampleInterview(sampleName, language), ...overrides };
  const dateTime = formatDateTime(Date.parse(interview.startUtc), SAMPLE_TIME_ZONE);

  return (
    <>
      <DetailScreenView
        interview={interview}
        conflicts={findConflicts(interview, interviews)}
        otherRounds={findOtherRounds(interview, interviews)}
        hasCalendarEvent={interview.calendarEventId !== null}
        displayTimeZone={SAMPLE_TIME_ZONE}
        nowMs={nowMs}
        meetingActions={meetingActions}
        onBack={action('onBack')}
        onEdit={action('onEdit')}
        onOpenInterview={action('onOpenInterview')}
        onAddToCalendar={action('onAddToCalendar')}
        onMarkOutcome={action('onMarkOutcome')}
        onAddNextRound={action('onAddNextRound')}
        onDelete={action('onDelete')}
      />
      <OutcomeSheet
        isOpen={overlay === 'outcomeSheet'}
        interview={interview}
        onSelect={action('onSelect')}
        onClose={action('onClose')}
      />
      {overlay === 'deleteDialog' && (
        <Dialog {...buildDeleteDialog(t, interview, dateTime)} onClose={action('onClose')} />
      )}
      {overlay === 'calendarDenied' && (
        <Dialog {...buildCalendarDialog(t, 'denied')} onClose={action('onClose')} />
      )}
    </>
  );
}

const meta = { title: 'Detail', component: DetailStory } satisfies Meta<typeof DetailStory>;

export default meta;

type Story = StoryObj<typeof meta>;

export const AllFields: Story = {};
export const CompanyAndTimeOnly: Story = {
  args: { overrides: buildInterview({ startUtc: '2027-05-25T08:00:00.000Z' }) },
};
export const TwoZones: Story = {
  args: { sampleName: 'otherZone', overrides: { eventTimeZone: 'Australia/Sydney' } },
};
export const OnSiteWithRounds: Story = { args: { sampleName: 'onsite' } };
export const Conflict: Story = { args: { sampleName: 'conflicting' } };
export const InProgress: Story = { args: { nowMs: SAMPLE_NOW_MS + 2 * HOUR_MS } };
export const AwaitingOutcome: Story = { args: { sampleName: 'awaitingOutcome' } };
export const PastWithOutcome: Story = { args: { sampleName: 'passed' } };
export const AddedToCalendar: Story = {
  args: { sampleName: 'otherZone', overrides: { calendarEventId: '1' } },
};
export const CalendarDenied: Story = { args: { overlay: 'calendarDenied' } };
export const LongNamesAndTwelveHourClock: Story = {
  args: {
    overrides: {
      company:
        'The International Consortium for Applied Robotics, Logistics and Autonomous Systems Research Limited',
    },
  },
  parameters: { locale: { uses24HourClock: false } },
};
export const OutcomePicker: Story = { args: { sampleName: 'passed', overlay: 'outcomeSheet' } };
export const DeleteDialog: Story = {
  args: { overrides: { calendarEventId: '1' }, overlay: 'deleteDialog' },
};
export const RecordNoLongerExists: Story = {
  render: () => <MissingInterview onBack={action('onBack')} />,
};
