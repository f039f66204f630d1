import { useState } from 'react';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useDeepLink } from '../../contexts/DeepLinkContext';
import { newPasswordSchema } from '../../domain/accountFields';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ApiError } from '../../hooks/useApi';
import { useAuth } from '../../hooks/useAuth';
import { useResetPassword } from '../../hooks/usePasswordActions';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../routes';
import { AuthLayout } from './AuthLayout';
import { NEW_PASSWORD_INPUT_PROPS } from './inputProps';

const resetPasswordSchema = z.object({ password: newPasswordSchema });

function ExpiredLink({ onRequestLink }: { onRequestLink: () => void }) {
  const title = 'This link has expired';
  useAnnouncement(title);
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="timer-sand-complete"
        title={title}
        message="A link works once, for 30 minutes. You can ask for a new one."
        action={{ label: 'Get a new link', onPress: onRequestLink }}
      />
    </Screen>
  );
}

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { status } = useAuth();
  const { dismissLink } = useDeepLink();
  const resetPassword = useResetPassword();
  const [isExpired, setIsExpired] = useState(false);
  const form = useServerForm({
    schema: resetPasswordSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      // The reset ends this device's session, and the remounted navigator would reopen the link.
      dismissLink();
      try {
        await resetPassword(route.params.token, password);
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'invalid_reset_token')) throw error;
        setIsExpired(true);
        return;
      }
      showToast('Password changed. Sign in with the new one.');
      if (status === 'signedIn') navigation.popToTop();
      else navigation.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn' }] });
    },
  });
  if (isExpired) return <ExpiredLink onRequestLink={() => navigation.replace('ForgotPassword')} />;
  return (
    <AuthLayout title="Choose a new password" subtitle="Your journal stays just as you left it.">
      <FormField
        control={form.control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={form.submit}
      />
      {form.formError && <InlineError message={form.formError} />}
      <Button label="Save password" isBusy={form.isSubmitting} onPress={form.submit} />
      <InlineMessage icon="cellphone-link" message="This signs you out on all your devices." />
    </AuthLayout>
  );
}
