import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { currentPasswordSchema, newPasswordSchema } from '../../domain/accountFields';
import { useChangePassword } from '../../hooks/usePasswordActions';
import { useServerForm } from '../../hooks/useServerForm';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_FIELD_PROPS,
} from '../auth/inputProps';
import type { ScreenProps } from '../routes';

const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const changePassword = useChangePassword();
  const form = useServerForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit({ currentPassword, newPassword }) {
      await changePassword(currentPassword, newPassword);
      navigation.goBack();
      showToast('Password changed');
    },
  });
  return (
    <Screen
      header={<StackHeader title="Change password" />}
      footer={
        <>
          {form.formError && <InlineError message={form.formError} />}
          <Button label="Save password" isBusy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <FormField
          control={form.control}
          name="currentPassword"
          label="Current password"
          {...CURRENT_PASSWORD_INPUT_PROPS}
          {...NEXT_FIELD_PROPS}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormField
          control={form.control}
          name="newPassword"
          label="New password"
          {...NEW_PASSWORD_INPUT_PROPS}
          onSubmitEditing={form.submit}
        />
      </Card>
      <InlineMessage
        icon="cellphone-link"
        message="You’ll stay signed in here, and we’ll sign out your other devices."
      />
      <Button
        label="Forgot password?"
        variant="plain"
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </Screen>
  );
}
