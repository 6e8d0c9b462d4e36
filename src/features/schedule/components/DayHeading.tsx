import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { WrapRow } from '../../../components/ui/WrapRow';
import { spacing } from '../../../theme/tokens';

interface DayHeadingProps {
  title: string;
  subtitle?: string;
}

export const DayHeading = memo(function DayHeadingContent({ title, subtitle }: DayHeadingProps) {
  return (
    <WrapRow accessible role="heading" style={styles.heading}>
      <AppText variant="heading">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="secondary" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </WrapRow>
  );
});

const styles = StyleSheet.create({
  heading: {
    alignItems: 'baseline',
    columnGap: spacing.s,
    rowGap: 0,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: 10,
  },
});
