import { useState } from 'react';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { emailSchema } from '../../domain/accountFields';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAuth } from '../../hooks/useAuth';
import { useRequestPasswordReset } from '../../hooks/usePasswordActions';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../routes';
import { AuthLayout } from './AuthLayout';
import { EMAIL_INPUT_PROPS } from './inputProps';

const forgotPasswordSchema = z.object({ email: emailSchema });

function MailSent({ email, onRetry }: { email: string; onRetry: () => void }) {
  const message = `If ${email} has an account, a link is on its way. Open it on this phone within 30 minutes.`;
  useAnnouncement(message);
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="email-fast-outline"
        title="Check your e-mail"
        message={message}
        action={{ label: 'Nothing arrived? Try again', variant: 'secondary', onPress: onRetry }}
      />
    </Screen>
  );
}

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const { user, expiredEmail } = useAuth();
  const requestPasswordReset = useRequestPasswordReset();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useServerForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? user?.email ?? expiredEmail ?? '' },
    async onSubmit({ email }) {
      await requestPasswordReset(email);
      setRecipient(email);
    },
  });
  if (recipient) return <MailSent email={recipient} onRetry={() => setRecipient(null)} />;
  return (
    <AuthLayout title="Forgot your password?" subtitle="We’ll e-mail you a link to reset it.">
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      {form.formError && <InlineError message={form.formError} />}
      <Button label="Send link" isBusy={form.isSubmitting} onPress={form.submit} />
    </AuthLayout>
  );
}
