import { Button } from '../../components/Button';
import { IntroPanel } from '../../components/IntroPanel';
import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useUser } from '../../hooks/useAuth';
import { useTwoFactorStatus } from '../../hooks/useTwoFactor';
import type { ScreenProps } from '../routes';

export function TwoFactorScreen({ navigation }: ScreenProps<'TwoFactor'>) {
  const { twoFactorEnabled } = useUser();
  const status = useTwoFactorStatus().data;
  const header = <StackHeader title="Two-factor sign-in" />;

  if (!twoFactorEnabled) {
    return (
      <Screen
        header={header}
        footer={<Button label="Set up" onPress={() => navigation.navigate('TwoFactorSetup')} />}
      >
        <IntroPanel
          icon="shield-key-outline"
          title="A second key to your journal"
          message="Even someone who knows your password can’t sign in without a code from you."
        />
        <ListGroup>
          <ListRow
            icon="qrcode"
            label="Add Evenday to an authenticator"
            description="Any authenticator app or password manager works."
          />
          <ListRow
            icon="dialpad"
            label="Enter a 6-digit code"
            description="Once now, then whenever you sign in."
          />
          <ListRow
            icon="key-chain-variant"
            label="Save your recovery codes"
            description="They let you in if you lose your phone."
          />
        </ListGroup>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <IntroPanel
        icon="shield-check-outline"
        title="Two-factor is on"
        message="Signing in takes your password and a code from your authenticator app."
      />
      <ListGroup>
        <ListRow
          icon="key-chain-variant"
          label="New recovery codes"
          value={status?.isEnabled ? `${status.recoveryCodeCount} left` : undefined}
          onPress={() => navigation.navigate('TwoFactorChange', { change: 'replaceCodes' })}
        />
        <ListRow
          icon="shield-off-outline"
          label="Turn off two-factor"
          isDestructive
          onPress={() => navigation.navigate('TwoFactorChange', { change: 'disable' })}
        />
      </ListGroup>
    </Screen>
  );
}
