import { useState } from 'react';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineMessage';
import { LeaveDialog } from '../../components/LeaveDialog';
import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ModalSheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { displayNameSchema } from '../../domain/accountFields';
import { getRegionName } from '../../domain/regions';
import { useAuth, useUser } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import { useStepBack } from '../../hooks/useStepBack';
import { RegionPicker } from '../support/RegionPicker';

const profileSchema = z.object({ displayName: displayNameSchema, region: z.string() });

export function ProfileScreen() {
  const user = useUser();
  const { updateProfile } = useAuth();
  const [isPickingRegion, setIsPickingRegion] = useState(false);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const form = useServerForm({
    schema: profileSchema,
    defaultValues: { displayName: user.displayName, region: user.region },
    async onSubmit(profile) {
      await updateProfile(profile);
      leaveScreen();
      showToast('Profile saved');
    },
  });
  const leaveScreen = useStepBack(form.formState.isDirty, () => setIsConfirmingLeave(true));
  const region = form.watch('region');
  return (
    <Screen
      header={<StackHeader title="Profile" />}
      footer={
        <>
          {form.formError && <InlineError message={form.formError} />}
          <Button label="Save" isBusy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <FormField
          control={form.control}
          name="displayName"
          label="Name"
          hint="Friends see it. A nickname is fine."
          autoComplete="nickname"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </Card>
      <ListGroup>
        <ListRow
          icon="earth"
          label="Country or region"
          description={getRegionName(region)}
          onPress={() => setIsPickingRegion(true)}
        />
        <ListRow icon="email-outline" label="E-mail" description={user.email} />
        <ListRow
          icon="clock-outline"
          label="Time zone"
          description={`${user.timezone.replaceAll('_', ' ')}, from this phone`}
        />
      </ListGroup>
      <ModalSheet
        isVisible={isPickingRegion}
        title="Country or region"
        subtitle="It sets your support options."
        onClose={() => setIsPickingRegion(false)}
      >
        <RegionPicker
          selectedRegion={region}
          onSelect={selectedRegion => {
            form.setValue('region', selectedRegion, { shouldDirty: true });
            setIsPickingRegion(false);
          }}
        />
      </ModalSheet>
      <LeaveDialog
        isVisible={isConfirmingLeave}
        message="Your changes to your profile will be lost."
        onLeave={leaveScreen}
        onClose={() => setIsConfirmingLeave(false)}
      />
    </Screen>
  );
}
