import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Chevron } from '../../../../components/ui/Chevron';
import { IconTile } from '../../../../components/ui/IconTile';
import { rowStyles } from '../../../../components/ui/rowStyles';
import { Touchable } from '../../../../components/ui/Touchable';
import type { FieldName } from '../../form/formSchema';
import type { InterviewForm } from '../../form/useInterviewForm';
import { useStyles } from './FieldFrame.styles';

interface FieldFrameProps extends PropsWithChildren {
  form: InterviewForm;
  name: FieldName;
  icon: LucideIcon;
  /** Controls below the value, outside the area that `onPress` covers. */
  footer?: ReactNode;
  /** Makes the row a button that opens a picker. */
  onPress?(): void;
}

/** One row of the form: icon, label and value, then the field's error or flag. */
export function FieldFrame({ form, name, icon, footer, onPress, children }: FieldFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const error = useFormState({ control: form.control, name }).errors[name];
  const flag = form.flags[name];
  const label = t(`common.fields.${name}`);
  const tone = error ? 'danger' : flag && 'warning';
  const message = error ? error.message : flag && t(`edit.flags.${flag}`);

  const content = (
    <>
      <View style={styles.tile}>
        <IconTile icon={icon} tone={tone} isOnTint={tone !== undefined} />
      </View>
      <View style={rowStyles.content}>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        {children}
      </View>
    </>
  );

  return (
    <View
      ref={row => form.scroller.registerRow(name, row)}
      collapsable={false}
      style={tone && styles[tone]}
    >
      {onPress ? (
        <Touchable style={rowStyles.row} onPress={onPress}>
          {content}
          <Chevron />
        </Touchable>
      ) : (
        <View style={rowStyles.row}>{content}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {tone && (
        <View style={[styles.footer, styles.notice]}>
          <AppText role={error && 'alert'} variant="secondary" color={tone} style={styles.message}>
            {message}
          </AppText>
          {!error && flag !== 'missing' && (
            <Button
              variant="warning"
              size="small"
              label={t('edit.confirmFlag')}
              aria-label={t('edit.confirmFlagFor', { field: label })}
              onPress={() => form.clearFlag(name)}
            />
          )}
        </View>
      )}
    </View>
  );
}
