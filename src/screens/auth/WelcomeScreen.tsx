import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { SupportLink } from '../../components/SupportControls';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { WelcomeArtwork } from './WelcomeArtwork';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  return (
    <Screen
      footer={
        <>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button
            label="Sign in"
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
          <SupportLink onPress={() => navigation.navigate('Support')} />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={40} />
        <Text variant="heading">Evenday</Text>
      </View>
      <WelcomeArtwork />
      <View style={styles.texts}>
        <Text variant="title" role="heading">
          One day is never{'\n'}the whole story
        </Text>
        <Text color="textSecondary">
          Check in, notice your own patterns and reflect. Your answers stay private.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  texts: { gap: spacing.tight, paddingTop: spacing.tight, paddingHorizontal: 4 },
});
