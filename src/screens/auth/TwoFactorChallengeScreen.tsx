import { z } from 'zod';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineMessage';
import { ApiError } from '../../hooks/useApi';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../routes';
import { AuthLayout } from './AuthLayout';
import { SecondFactorField } from './SecondFactorField';
import { codeSchema, useCodeField } from './useCodeField';

const challengeSchema = z.object({ code: codeSchema });

export function TwoFactorChallengeScreen({ navigation, route }: ScreenProps<'TwoFactorChallenge'>) {
  const { verifyTwoFactor } = useAuth();
  const form = useServerForm({
    schema: challengeSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      try {
        await verifyTwoFactor({ challengeToken: route.params.challengeToken, code });
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'session_expired')) throw error;
        navigation.popTo('SignIn', { isChallengeExpired: true });
      }
    },
  });
  const codeField = useCodeField(form);
  return (
    <AuthLayout title="Enter your code" subtitle="One more step keeps your journal safe.">
      <SecondFactorField {...codeField} autoFocus onComplete={form.submit}>
        {form.formError && <InlineError message={form.formError} />}
        <Button label="Continue" isBusy={form.isSubmitting} onPress={form.submit} />
      </SecondFactorField>
    </AuthLayout>
  );
}
