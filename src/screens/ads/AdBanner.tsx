import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { useAdCreative, useBackendAdSlot } from '../../hooks/useAds';
import type { AdDestination, AdSlot } from '../../platform/adSlot';
import { spacing } from '../../theme';

export function AdBanner() {
  return <AdSlotBanner adSlot={useBackendAdSlot()} />;
}

/** Renders nothing without a creative, or while another screen or sheet is in front. */
export function AdSlotBanner({ adSlot }: { adSlot: AdSlot }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const creative = useAdCreative(adSlot, useIsFocused());
  if (!creative) return null;

  const openDestination: Record<AdDestination, () => void> = {
    reading: () => navigation.navigate('Tabs', { screen: 'Reading' }),
    habits: () => navigation.navigate('Tabs', { screen: 'Habits' }),
    reminders: () => navigation.navigate('Reminders'),
    report: () => navigation.navigate('ExportReport'),
  };
  return (
    <Touchable
      aria-label={`Ad: ${creative.headline}`}
      onPress={openDestination[creative.destination]}
      style={styles.banner}
    >
      <Badge label="Ad" />
      <Text variant="caption" maxScale={1.3} numberOfLines={2} style={styles.headline}>
        {creative.headline}
      </Text>
      <Icon name="chevron-right" size={22} color={colors.textTertiary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  headline: { flex: 1 },
}));
