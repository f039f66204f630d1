import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineMessage';
import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../routes';

const CONFIRMATION_WORD = 'DELETE';

const deletionSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text): boolean => text.trim() === CONFIRMATION_WORD,
      `Type ${CONFIRMATION_WORD} in capitals.`,
    ),
});

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const deleteAccount = useDeleteAccount();
  const form = useServerForm({
    schema: deletionSchema,
    defaultValues: { confirmation: '' },
    async onSubmit() {
      await deleteAccount();
      showToast('Your account has been deleted. Take care.');
    },
  });
  const isConfirmed = deletionSchema.safeParse(form.watch()).success;
  return (
    <Screen header={<StackHeader title="Delete account" />}>
      <Card variant="panel">
        <View style={styles.texts}>
          <Text variant="subheading" role="heading">
            Want to keep a copy?
          </Text>
          <Text color="textSecondary">
            Deleting can’t be undone, not even by us. Save your journal first if you might want it
            again.
          </Text>
        </View>
        <Button
          label="Export my data first"
          icon="tray-arrow-up"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('ExportData')}
        />
      </Card>
      <SectionHeader title="What gets erased" />
      <ListGroup>
        <ListRow
          icon="notebook-outline"
          label="Your whole journal"
          description="Check-ins, notes, recordings and habits"
        />
        <ListRow
          icon="account-multiple-outline"
          label="Your profile and friendships"
          description="Nobody is notified"
        />
        <ListRow
          icon="cellphone-link"
          label="The copies on your devices"
          description="On other phones, when Evenday next connects"
        />
      </ListGroup>
      <Card>
        <FormField
          control={form.control}
          name="confirmation"
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {form.formError && <InlineError message={form.formError} />}
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={!isConfirmed}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ texts: { gap: 4 } });
