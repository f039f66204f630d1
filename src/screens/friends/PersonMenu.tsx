import { useState } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/Dialog';
import type { Friend } from '../../hooks/useFriends';
import { useFriendAction } from './useFriendAction';

const ACTIONS = {
  removeFriendship: {
    verb: 'Remove',
    icon: 'account-minus-outline',
    consequence: 'You’ll stop seeing each other’s streaks. They won’t be notified.',
  },
  blockUser: {
    verb: 'Block',
    icon: 'account-cancel-outline',
    consequence: 'They won’t be able to find you or send you a request. They won’t be notified.',
  },
} as const;

type MenuActionName = keyof typeof ACTIONS;

/** The destructive actions on a friend or a request, each with a confirmation. */
export function PersonMenu({ friend }: { friend: Friend }) {
  const { runAction } = useFriendAction(friend.id);
  const [chosenAction, setChosenAction] = useState<MenuActionName | null>(null);
  const actionNames: MenuActionName[] =
    friend.state === 'accepted' ? ['removeFriendship', 'blockUser'] : ['blockUser'];
  return (
    <>
      <ActionMenu
        variant="plain"
        title={friend.displayName}
        accessibilityLabel={`More for ${friend.displayName}`}
        actions={actionNames.map(name => ({
          label: ACTIONS[name].verb,
          icon: ACTIONS[name].icon,
          isDestructive: true,
          onPress: () => setChosenAction(name),
        }))}
      />
      {chosenAction && (
        <ConfirmDialog
          isVisible
          title={`${ACTIONS[chosenAction].verb} ${friend.displayName}?`}
          message={ACTIONS[chosenAction].consequence}
          cancelLabel="Not now"
          confirmLabel={ACTIONS[chosenAction].verb}
          onCancel={() => setChosenAction(null)}
          onConfirm={() => {
            setChosenAction(null);
            runAction(chosenAction);
          }}
        />
      )}
    </>
  );
}
