import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';

import { Icon } from '../components/Icon';
import type { IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import type { TabRoutes } from '../screens/routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'weather-sunset-up',
  History: 'calendar-month',
  Habits: 'sprout',
  Reading: 'book-open-page-variant',
  Me: 'account',
};

/** iOS has no trait for the tab role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The home indicator's inset has room to spare; Android's navigation buttons fill theirs. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 8;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 4) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textTertiary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={TAB_ICONS[route.name as keyof TabRoutes]}
                size={24}
                color={colors[color]}
              />
            </View>
            <Text variant="small" color={color} maxScale={1.25}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.panel },
}));
