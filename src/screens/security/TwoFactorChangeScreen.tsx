import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useServerForm } from '../../hooks/useServerForm';
import { useTwoFactorActions } from '../../hooks/useTwoFactor';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../auth/inputProps';
import { SecondFactorField } from '../auth/SecondFactorField';
import { bothFactorsSchema, useCodeField } from '../auth/useCodeField';
import type { ScreenProps } from '../routes';

const COPY = {
  replaceCodes: {
    title: 'Recovery codes',
    explanation: 'You’ll get ten new codes, and your old ones will stop working.',
    button: { label: 'Get new codes', variant: 'primary' },
  },
  disable: {
    title: 'Turn off two-factor',
    explanation: 'After this, your password alone will open your journal.',
    button: { label: 'Turn off', variant: 'danger' },
  },
} as const;

/** Asks for the password and a code before `route.params.change` is made. */
export function TwoFactorChangeScreen({ navigation, route }: ScreenProps<'TwoFactorChange'>) {
  const { change } = route.params;
  const { title, explanation, button } = COPY[change];
  const { replaceCodes, disable } = useTwoFactorActions();
  const form = useServerForm({
    schema: bothFactorsSchema,
    defaultValues: { password: '', code: '' },
    async onSubmit(factors) {
      if (change === 'replaceCodes') {
        navigation.replace('RecoveryCodes', { recoveryCodes: await replaceCodes(factors) });
      } else {
        await disable(factors);
        navigation.goBack();
        showToast('Two-factor is off');
      }
    },
  });
  const codeField = useCodeField(form);
  return (
    <Screen header={<StackHeader title={title} />}>
      <Card variant="panel">
        <Text>{explanation}</Text>
      </Card>
      <Card>
        <FormField
          control={form.control}
          name="password"
          label="Password"
          {...CURRENT_PASSWORD_INPUT_PROPS}
          returnKeyType="done"
        />
        <SecondFactorField {...codeField}>
          {form.formError && <InlineError message={form.formError} />}
          <Button {...button} isBusy={form.isSubmitting} onPress={form.submit} />
        </SecondFactorField>
      </Card>
    </Screen>
  );
}
