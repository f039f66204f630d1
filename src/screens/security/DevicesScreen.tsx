import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { ServerQueryState } from '../../components/ServerQueryState';
import { showErrorToast } from '../../components/showErrorToast';
import { showToast } from '../../components/Toast';
import { useLocalTime } from '../../contexts/LocalTimeContext';
import { getLocalTime } from '../../domain/localDate';
import { describeError } from '../../hooks/useApi';
import { useDevices, useDeviceSignOut } from '../../hooks/useDevices';
import type { Device, SignOutTarget } from '../../hooks/useDevices';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';

function getDeviceName(device: Device): string {
  return device.deviceName ?? 'Unknown device';
}

function DeviceRow({ device, onSignOut }: { device: Device; onSignOut?: () => void }) {
  const { timeZone } = useLocalTime();
  const { formatDate } = useFormatter();
  const today = useToday();

  function formatInstant(instant: string): string {
    const { date } = getLocalTime(Date.parse(instant), timeZone);
    return date === today ? 'today' : formatDate(date, 'medium');
  }

  const signInText = `Signed in ${formatInstant(device.createdAt)}`;
  const activityText = device.isCurrent
    ? 'In use now'
    : `Last used ${formatInstant(device.lastActiveAt)}`;
  return (
    <ListRow
      icon="cellphone"
      label={getDeviceName(device)}
      description={`${activityText}\n${signInText}`}
      trailing={
        onSignOut && (
          <IconButton
            icon="logout"
            variant="plain"
            accessibilityLabel={`Sign out ${getDeviceName(device)}`}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const devices = useDevices();
  const signOut = useDeviceSignOut();
  const [target, setTarget] = useState<SignOutTarget | null>(null);
  const currentDevice = devices.data?.find(device => device.isCurrent);
  const otherDevices = devices.data?.filter(device => !device.isCurrent) ?? [];
  return (
    <Screen
      header={<StackHeader title="Signed-in devices" />}
      onRefresh={devices.refetch}
      footer={
        otherDevices.length > 0 && (
          <Button
            label="Sign out other devices"
            isBusy={signOut.isPending}
            onPress={() => setTarget('otherDevices')}
          />
        )
      }
    >
      {!currentDevice && <ServerQueryState query={devices} skeletonHeights={[84, 164]} />}
      {devices.isRefetchError && <InlineError message={describeError(devices.error)} />}
      {currentDevice && (
        <>
          <SectionHeader title="This phone" />
          <ListGroup>
            <DeviceRow device={currentDevice} />
          </ListGroup>
          {otherDevices.length === 0 ? (
            <EmptyState
              icon="shield-check-outline"
              title="You’re signed in only here"
              message="If you sign in on another phone, it shows up in this list."
            />
          ) : (
            <>
              <SectionHeader title="Other devices" />
              <ListGroup>
                {otherDevices.map(device => (
                  <DeviceRow key={device.id} device={device} onSignOut={() => setTarget(device)} />
                ))}
              </ListGroup>
              <InlineMessage message="Don’t recognise one? Sign it out, then change your password." />
            </>
          )}
        </>
      )}
      {target && (
        <ConfirmDialog
          isVisible
          title={`Sign out ${target === 'otherDevices' ? 'other devices' : getDeviceName(target)}?`}
          message="The next time Evenday is online there, it will ask for your password."
          cancelLabel="Not now"
          confirmLabel="Sign out"
          onCancel={() => setTarget(null)}
          onConfirm={() => {
            setTarget(null);
            signOut.mutate(target, {
              onSuccess: () => showToast('Signed out there'),
              onError: showErrorToast,
            });
          }}
        />
      )}
    </Screen>
  );
}
