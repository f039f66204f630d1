import { Platform } from 'react-native';

import { Card } from '../../components/Card';
import { InlineMessage } from '../../components/InlineMessage';
import { IntroPanel } from '../../components/IntroPanel';
import { ListGroup, ListRow, SwitchRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { showErrorToast } from '../../components/showErrorToast';
import { useAppLock } from '../../contexts/AppLockContext';
import { useIsAuthenticatorAvailable } from '../../hooks/useAppLockState';

const UNAVAILABLE_MESSAGE = Platform.select({
  android:
    'App lock needs a passcode, and Android 11 or later. Set a passcode in your phone’s settings, then come back.',
  default: 'App lock needs a passcode. Set one in your phone’s settings, then come back.',
});

export function AppLockScreen() {
  const { isEnabled, setEnabled } = useAppLock();
  const isAvailable = useIsAuthenticatorAvailable();
  return (
    <Screen header={<StackHeader title="App lock" />}>
      <IntroPanel
        icon={isEnabled ? 'lock-outline' : 'lock-open-variant-outline'}
        title="For your eyes only"
        message="Open Evenday with your face, fingerprint or phone passcode."
      />
      <ListGroup>
        <SwitchRow
          label="Lock Evenday"
          description="Whenever you leave the app"
          isOn={isEnabled}
          isDisabled={!isAvailable && !isEnabled}
          onChange={isOn => setEnabled(isOn).catch(showErrorToast)}
        />
      </ListGroup>
      {isAvailable === false && (
        <Card variant="notice">
          <InlineMessage color="noticeText" message={UNAVAILABLE_MESSAGE} />
        </Card>
      )}
      <ListGroup>
        <ListRow
          icon="eye-off-outline"
          label="Hidden in the app switcher"
          description="Your recent apps show nothing of your journal."
        />
        <ListRow
          icon="lifebuoy"
          label="Support is never locked"
          description="You can open it from the lock screen."
        />
        <ListRow
          icon="cellphone-key"
          label="It uses your phone’s lock"
          description="Anyone who knows your passcode can open Evenday too."
        />
      </ListGroup>
    </Screen>
  );
}
