import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PLATFORM_ICONS } from '../../../../components/PlatformBadge';
import { AppText } from '../../../../components/ui/AppText';
import { RowGroup } from '../../../../components/ui/RowGroup';
import type { InterviewForm } from '../../form/useInterviewForm';
import { FieldFrame } from './FieldFrame';
import type { PickerName } from './FieldPickers';
import { TextField } from './TextField';

interface MeetingFieldsProps {
  form: InterviewForm;
  onOpenPicker(picker: PickerName): void;
}

export function MeetingFields({ form, onOpenPicker }: MeetingFieldsProps) {
  const { t } = useTranslation();
  const platform = useWatch({ control: form.control, name: 'platform' });
  const meetingIdRef = useRef<TextInput>(null);
  const passcodeRef = useRef<TextInput>(null);

  return (
    <RowGroup>
      <FieldFrame
        form={form}
        name="platform"
        icon={PLATFORM_ICONS[platform]}
        onPress={() => onOpenPicker('platform')}
      >
        <AppText variant="bodyStrong">{t(`common.platforms.${platform}`)}</AppText>
      </FieldFrame>
      <TextField
        form={form}
        name="meetingUrl"
        icon={Link}
        multiline
        inputMode="url"
        autoCapitalize="none"
        nextRef={meetingIdRef}
      />
      <TextField
        form={form}
        name="meetingId"
        icon={Hash}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        ref={meetingIdRef}
        nextRef={passcodeRef}
      />
      <TextField
        form={form}
        name="passcode"
        icon={KeyRound}
        keyboardType="ascii-capable"
        autoCapitalize="none"
        ref={passcodeRef}
      />
      <TextField form={form} name="location" icon={MapPin} multiline autoCapitalize="words" />
    </RowGroup>
  );
}
