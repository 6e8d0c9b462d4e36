import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building-2';
import Flag from 'lucide-react-native/icons/flag';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { RowGroup } from '../../../../components/ui/RowGroup';
import type { InterviewForm } from '../../form/useInterviewForm';
import { TextField } from './TextField';

export function JobFields({ form }: { form: InterviewForm }) {
  const positionRef = useRef<TextInput>(null);
  const roundRef = useRef<TextInput>(null);

  return (
    <RowGroup>
      <TextField
        form={form}
        name="company"
        icon={Building}
        autoCapitalize="words"
        nextRef={positionRef}
      />
      <TextField
        form={form}
        name="position"
        icon={Briefcase}
        autoCapitalize="words"
        ref={positionRef}
        nextRef={roundRef}
      />
      <TextField form={form} name="round" icon={Flag} ref={roundRef} />
    </RowGroup>
  );
}
