import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** A link to another way in, shown below the form. */
  alternative?: ReactNode;
}

/** The logo, a title and a form on a card. */
export function AuthLayout({ title, subtitle, alternative, children }: Props) {
  return (
    <Screen header={<StackHeader />}>
      <View style={styles.intro}>
        <Logo size={56} />
        <View>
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
  form: { gap: 14, paddingTop: 20 },
});
