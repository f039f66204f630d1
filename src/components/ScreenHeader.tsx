import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { SupportButton } from './SupportControls';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  actions?: ReactNode;
}

/** The large-title header of a tab. */
export function TabHeader({ title, overline, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <Text variant="caption" color="textSecondary" maxScale={1.3}>
            {overline}
          </Text>
        ) : null}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {actions}
      <SupportButton hasLabel />
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  /** A line above the title. */
  overline?: string;
  actions?: ReactNode;
  hasBackButton?: boolean;
}

/** The header of a pushed screen: back, title, Support, then `actions`. */
export function StackHeader({ title, overline, actions, hasBackButton = true }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={navigation.goBack} />
      )}
      <View style={styles.titles}>
        {overline ? (
          <Text variant="caption" color="textSecondary" maxScale={1.1}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text variant="heading" role="heading" maxScale={1.1} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      <SupportButton />
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
});
