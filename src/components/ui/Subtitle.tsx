import type { TextProps } from 'react-native';
import { AppText } from './AppText';

interface SubtitleProps extends Pick<TextProps, 'numberOfLines'> {
  children?: string;
}

/** The secondary line below a title. Renders nothing when its text is empty. */
export function Subtitle({ numberOfLines, children }: SubtitleProps) {
  if (!children) {
    return null;
  }

  return (
    <AppText variant="secondary" color="secondaryText" numberOfLines={numberOfLines}>
      {children}
    </AppText>
  );
}
