import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { ScreenContent } from '../../../components/ui/ScreenContent';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { MAX_NOTES_LENGTH, type Interview } from '../../../domain/interview';
import type { ExtractedInvitation } from '../../../navigation/types';
import { FieldPickers, type PickerName } from '../components/edit/FieldPickers';
import { InvitationSheet } from '../components/edit/InvitationSheet';
import { JobFields } from '../components/edit/JobFields';
import { MeetingFields } from '../components/edit/MeetingFields';
import { ReminderField } from '../components/edit/ReminderField';
import { ReviewBar } from '../components/edit/ReviewBar';
import { TextField } from '../components/edit/TextField';
import { TimeFields } from '../components/edit/TimeFields';
import { TimeNotices } from '../components/edit/TimeNotices';
import type { InterviewForm } from '../form/useInterviewForm';
import { styles } from './EditScreen.styles';

export type EditSheetName = PickerName | 'invitation';

interface EditScreenViewProps {
  form: InterviewForm;
  isNew: boolean;
  invitation?: ExtractedInvitation;
  initialDate?: string;
  areNotesTruncated?: boolean;
  otherInterviews: readonly Interview[];
  displayTimeZone: string;
  nowMs: number;
  openSheet: EditSheetName | null;
  onOpenSheetChange(sheet: EditSheetName | null): void;
  onBack(): void;
  onSave(): void;
}

export function EditScreenView({
  form,
  isNew,
  invitation,
  initialDate,
  areNotesTruncated,
  otherInterviews,
  displayTimeZone,
  nowMs,
  openSheet,
  onOpenSheetChange,
  onBack,
  onSave,
}: EditScreenViewProps) {
  const { t } = useTranslation();
  const manualTitle = isNew ? t('edit.titles.create') : t('edit.titles.update');

  return (
    <Screen>
      <ScreenHeader title={invitation ? t('edit.titles.review') : manualTitle} onBack={onBack} />
      <ScreenContent
        scrollRef={form.scroller.scrollRef}
        footer={<Button label={t('edit.save')} onPress={onSave} />}
      >
        <View ref={form.scroller.contentRef} collapsable={false} style={styles.sections}>
          {invitation && (
            <ReviewBar
              flags={form.flags}
              onViewInvitation={() => onOpenSheetChange('invitation')}
            />
          )}
          {areNotesTruncated && (
            <Banner
              tone="warning"
              icon={Scissors}
              title={t('edit.notesTruncated.title')}
              message={t('edit.notesTruncated.message', { maxLength: MAX_NOTES_LENGTH })}
            />
          )}
          <JobFields form={form} />
          <TimeFields
            form={form}
            otherInterviews={otherInterviews}
            displayTimeZone={displayTimeZone}
            nowMs={nowMs}
            initialDate={initialDate}
            onOpenPicker={onOpenSheetChange}
          />
          <TimeNotices
            form={form}
            otherInterviews={otherInterviews}
            displayTimeZone={displayTimeZone}
          />
          <MeetingFields form={form} onOpenPicker={onOpenSheetChange} />
          <RowGroup>
            <ReminderField form={form} nowMs={nowMs} />
            <TextField
              form={form}
              name="notes"
              icon={NotebookPen}
              multiline
              autoCorrect
              returnKeyType="default"
              submitBehavior="newline"
              style={styles.notes}
            />
          </RowGroup>
        </View>
      </ScreenContent>
      <FieldPickers
        form={form}
        openPicker={openSheet === 'invitation' ? null : openSheet}
        nowMs={nowMs}
        initialDate={initialDate}
        onClose={() => onOpenSheetChange(null)}
      />
      {invitation && (
        <InvitationSheet
          isOpen={openSheet === 'invitation'}
          invitation={invitation}
          onClose={() => onOpenSheetChange(null)}
        />
      )}
    </Screen>
  );
}
