import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineMessage';
import { currentPasswordSchema, emailSchema } from '../../domain/accountFields';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../routes';
import { AuthLayout } from './AuthLayout';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from './inputProps';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { signIn, expiredEmail } = useAuth();
  const form = useServerForm({
    schema: signInSchema,
    defaultValues: { email: expiredEmail ?? '', password: '' },
    credentialField: 'password',
    async onSubmit(credentials) {
      navigation.setParams({ isChallengeExpired: false });
      const { challengeToken } = await signIn(credentials);
      if (challengeToken) navigation.navigate('TwoFactorChallenge', { challengeToken });
    },
  });
  return (
    <AuthLayout
      title="Welcome back"
      subtitle={
        expiredEmail
          ? 'Please sign in again. Everything you wrote is still on this phone.'
          : 'Sign in to open your journal.'
      }
      alternative={
        <Button
          label="New here? Create account"
          variant="plain"
          onPress={() => navigation.replace('SignUp')}
        />
      }
    >
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        {...CURRENT_PASSWORD_INPUT_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {route.params?.isChallengeExpired && (
        <InlineError message="That took a little too long. Please sign in again." />
      )}
      {form.formError && <InlineError message={form.formError} />}
      <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
      <Button
        label="Forgot password?"
        variant="plain"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}
