import { Linking, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { ServerQueryState } from '../../components/ServerQueryState';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useServerForm } from '../../hooks/useServerForm';
import { useTwoFactorActions, useTwoFactorSetup } from '../../hooks/useTwoFactor';
import type { TwoFactorSetup } from '../../hooks/useTwoFactor';
import { radii, spacing } from '../../theme';
import { lightColors } from '../../theme/colors';
import { CodeInput } from '../auth/CodeInput';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../auth/inputProps';
import { bothFactorsSchema, useCodeField } from '../auth/useCodeField';
import type { ScreenProps } from '../routes';

function KeyCard({ secret, otpauthUri }: TwoFactorSetup) {
  const { clipboard } = usePlatform();
  const styles = useStyles();
  return (
    <Card>
      <Text variant="caption" color="textSecondary" isCentered>
        Scan on another device, or copy the key.
      </Text>
      {/* Dark on light in both themes: many scanners cannot read an inverted code. */}
      <View accessible role="img" aria-label="QR code of your key" style={styles.qrCode}>
        <QRCode
          value={otpauthUri}
          size={136}
          color={lightColors.text}
          backgroundColor={lightColors.card}
        />
      </View>
      <View style={styles.keyRow}>
        <Text variant="label" maxScale={1.5} selectable style={styles.key}>
          {secret.replace(/.{4}(?!$)/g, '$& ')}
        </Text>
        <IconButton
          icon="content-copy"
          accessibilityLabel="Copy key"
          onPress={() => {
            clipboard.setText(secret);
            showToast('Key copied');
          }}
        />
      </View>
      <Button
        label="Open my authenticator app"
        icon="open-in-new"
        variant="tonal"
        isCompact
        onPress={() =>
          Linking.openURL(otpauthUri).catch(() =>
            showToast('No authenticator app opened. Copy the key instead.', 'error'),
          )
        }
      />
    </Card>
  );
}

export function TwoFactorSetupScreen({ navigation }: ScreenProps<'TwoFactorSetup'>) {
  const setup = useTwoFactorSetup();
  const { enable } = useTwoFactorActions();
  const form = useServerForm({
    schema: bothFactorsSchema,
    defaultValues: { password: '', code: '' },
    async onSubmit(factors) {
      navigation.replace('RecoveryCodes', { recoveryCodes: await enable(factors) });
    },
  });
  const codeField = useCodeField(form);
  return (
    <Screen header={<StackHeader title="Set up two-factor" />}>
      {setup.data ? (
        <>
          <SectionHeader title="1. Add Evenday to your authenticator" />
          <KeyCard {...setup.data} />
          <SectionHeader title="2. Confirm it’s you" />
          <Card>
            <FormField
              control={form.control}
              name="password"
              label="Password"
              {...CURRENT_PASSWORD_INPUT_PROPS}
              returnKeyType="done"
            />
            <CodeInput {...codeField} onComplete={form.submit} />
            {form.formError && <InlineError message={form.formError} />}
            <Button label="Turn on" isBusy={form.isSubmitting} onPress={form.submit} />
          </Card>
        </>
      ) : (
        <ServerQueryState query={setup} skeletonHeights={[380, 280]} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  qrCode: {
    alignSelf: 'center',
    padding: 12,
    borderRadius: radii.input,
    backgroundColor: lightColors.card,
  },
  keyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.tight,
    paddingLeft: spacing.card,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  key: { flex: 1, letterSpacing: 1 },
}));
