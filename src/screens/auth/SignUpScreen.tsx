import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineMessage';
import { SwitchRow } from '../../components/List';
import { usePlatform } from '../../contexts/PlatformContext';
import { displayNameSchema, emailSchema, newPasswordSchema } from '../../domain/accountFields';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../routes';
import { AuthLayout } from './AuthLayout';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS, NEXT_FIELD_PROPS } from './inputProps';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  isFindable: z.boolean(),
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { locale } = usePlatform();
  const { signUp } = useAuth();
  const form = useServerForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '', isFindable: true },
    onSubmit: values => signUp({ ...values, region: locale.getRegion() }),
  });
  return (
    <AuthLayout
      title="Start your journal"
      subtitle="Your answers and notes stay private."
      isLongForm
      alternative={
        <View>
          <Button
            label="Have an account? Sign in"
            variant="plain"
            onPress={() => navigation.replace('SignIn')}
          />
          <Button
            label="How your data is handled"
            icon="shield-lock-outline"
            variant="plain"
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      }
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        hint="A nickname is fine."
        autoComplete="nickname"
        autoCapitalize="words"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={form.submit}
      />
      <SwitchRow
        label="Let friends find me by this name"
        isOn={form.watch('isFindable')}
        onChange={isFindable => form.setValue('isFindable', isFindable)}
      />
      {form.formError && <InlineError message={form.formError} />}
      <Button label="Create account" isBusy={form.isSubmitting} onPress={form.submit} />
    </AuthLayout>
  );
}
