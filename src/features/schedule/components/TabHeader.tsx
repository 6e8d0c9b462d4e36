import Globe from 'lucide-react-native/icons/globe';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DisplayTimeZoneSheet } from '../../../components/modals/DisplayTimeZoneSheet';
import { AppText } from '../../../components/ui/AppText';
import { HeaderBar } from '../../../components/ui/HeaderBar';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import { getTimeZoneCity } from '../../../domain/timeZones';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

/** The title and the zone chip share one line. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface TabHeaderProps {
  title: string;
  /** Null hides the zone chip. */
  displayTimeZone: string | null;
  onOpenSettings(): void;
}

export function TabHeader({ title, displayTimeZone, onOpenSettings }: TabHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <HeaderBar>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {displayTimeZone !== null && <DisplayZoneChip displayTimeZone={displayTimeZone} />}
      <IconButton icon={Settings} label={t('schedule.settings')} onPress={onOpenSettings} />
    </HeaderBar>
  );
}

function DisplayZoneChip({ displayTimeZone }: { displayTimeZone: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { language } = useLocalePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const city = getTimeZoneCity(displayTimeZone, language);

  return (
    <>
      <Touchable
        aria-label={t('schedule.displayTimeZone', { city })}
        style={styles.chipTarget}
        onPress={() => setIsSheetOpen(true)}
      >
        <View style={styles.chip}>
          <Globe size={14} color={colors.secondaryText} />
          <AppText
            variant="secondaryStrong"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.city}
          >
            {city}
          </AppText>
        </View>
      </Touchable>
      <DisplayTimeZoneSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { flexGrow: 1, flexShrink: 0, paddingHorizontal: spacing.m },
  chipTarget: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  city: { flexShrink: 1 },
}));
