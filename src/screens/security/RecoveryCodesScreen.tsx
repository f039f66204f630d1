import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { showErrorToast } from '../../components/showErrorToast';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useUser } from '../../hooks/useAuth';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';

const FILE_DESCRIPTION = { name: 'evenday-recovery-codes.txt', mimeType: 'text/plain' };

export function RecoveryCodesScreen({ navigation, route }: ScreenProps<'RecoveryCodes'>) {
  const { clipboard, exportFiles, share } = usePlatform();
  const { email } = useUser();
  const { isNarrow } = useScreenSize();
  const styles = useStyles();
  const { recoveryCodes } = route.params;
  const text = `Evenday recovery codes for ${email}\n\n${recoveryCodes.join('\n')}\n`;

  function copyCodes(): void {
    clipboard.setText(text);
    showToast('Codes copied');
  }

  async function shareCodes(): Promise<void> {
    const file = await exportFiles.writeText(FILE_DESCRIPTION, text);
    await share([file]).finally(() => exportFiles.remove(file));
  }

  return (
    <Screen
      header={<StackHeader title="Recovery codes" hasBackButton={false} />}
      footer={<Button label="I’ve saved them" onPress={navigation.goBack} />}
    >
      <Card variant="panel" style={styles.intro}>
        <Text variant="subheading" role="heading">
          Two-factor is on. Keep these safe.
        </Text>
        <Text color="textSecondary">
          If you lose your authenticator, they are the only way in. Each works once, and we can’t
          show them again.
        </Text>
      </Card>
      <Card>
        <ButtonRow
          actions={[
            { label: 'Copy', icon: 'content-copy', variant: 'tonal', onPress: copyCodes },
            {
              label: 'Share',
              icon: 'tray-arrow-up',
              variant: 'tonal',
              onPress: () => shareCodes().catch(showErrorToast),
            },
          ]}
        />
        <View role="list" style={styles.codes}>
          {recoveryCodes.map((code, index) => (
            <View key={code} role="listitem" style={styles.codeRow}>
              <Text variant="caption" color="textSecondary" maxScale={1.3} style={styles.number}>
                {index + 1}
              </Text>
              <Text
                variant={isNarrow ? 'body' : 'reading'}
                maxScale={1.25}
                selectable
                style={styles.code}
              >
                {code}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  intro: { gap: 4 },
  codes: { gap: 4 },
  codeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: 4,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  number: { minWidth: 20 },
  code: { flex: 1, letterSpacing: 0.6 },
}));
