import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '../../components/Button';
import type { ButtonProps } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { InlineMessage } from '../../components/InlineMessage';
import { buildActionUrl, formatActionLabel } from '../../domain/support';
import type { SupportAction } from '../../domain/support';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const ACTION_ICONS: Record<SupportAction['actionType'], IconName> = {
  call: 'phone',
  text: 'message-text',
  web: 'open-in-new',
};

interface Props {
  action: SupportAction;
  /** Tells apart buttons with the same label for screen readers. */
  providerName: string;
  variant: ButtonProps['variant'];
}

export function SupportActionButton({ action, providerName, variant }: Props) {
  const [hasFailed, setHasFailed] = useState(false);
  const label = formatActionLabel(action);
  return (
    <>
      <Button
        isCompact
        variant={variant}
        icon={ACTION_ICONS[action.actionType]}
        label={label}
        // Keeps a long phone number on one line.
        maxTextScale={1.6}
        accessibilityLabel={`${label}, ${providerName}`}
        onPress={() => {
          setHasFailed(false);
          Linking.openURL(buildActionUrl(action, Platform.OS)).catch(() => setHasFailed(true));
        }}
      />
      {hasFailed && <OpenFailure action={action} />}
    </>
  );
}

/** Inline rather than a toast, so that the number stays readable while it is dialled elsewhere. */
function OpenFailure({ action }: { action: SupportAction }) {
  const instruction =
    action.actionType === 'web'
      ? `Visit ${action.actionValue} in a browser.`
      : `${formatActionLabel(action)} from another phone.`;
  const message = `That didn’t open on this device. ${instruction}`;
  useAnnouncement(message);
  return <InlineMessage message={message} color="text" />;
}
