import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { useScreenSize } from '../../hooks/useScreenSize';
import { spacing } from '../../theme';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Leaves out the logo, as a short screen and large text do for every form. */
  isLongForm?: boolean;
  /** A link to another way in, shown below the form. */
  alternative?: ReactNode;
}

/** The logo, a title and a form on a card. */
export function AuthLayout({ title, subtitle, isLongForm, alternative, children }: Props) {
  const { isLargeText } = useTheme();
  const { isShort } = useScreenSize();
  const hasLogo = !isLongForm && !isShort && !isLargeText;
  return (
    <Screen header={<StackHeader />}>
      <View style={styles.intro}>
        {hasLogo && <Logo size={56} />}
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </View>
      </View>
      <Card style={styles.form}>{children}</Card>
      {alternative}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.card, paddingHorizontal: 4, paddingBottom: spacing.tight },
  titles: { gap: 4 },
  form: { gap: 14, paddingTop: 20 },
});
