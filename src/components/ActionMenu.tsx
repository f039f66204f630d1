import { useRef, useState } from 'react';
import { Platform, ScrollView } from 'react-native';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListGroup, ListRow } from './List';
import { ModalSheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  /** The sheet's title: what the actions apply to. */
  title: string;
  accessibilityLabel: string;
  actions: MenuAction[];
  variant?: 'outlined' | 'plain';
}

/** A "more" button that opens a sheet of actions. */
export function ActionMenu({ title, accessibilityLabel, actions, variant }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);

  function selectAction(action: () => void) {
    setIsOpen(false);
    // iOS refuses to present a dialog or share sheet until this sheet's dismissal has finished.
    if (Platform.OS === 'ios') pendingAction.current = action;
    else action();
  }

  function runPendingAction() {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant={variant}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        onDismiss={runPendingAction}
      >
        <ScrollView>
          <ListGroup>
            {actions.map(({ onPress, ...rowProps }) => (
              <ListRow
                key={rowProps.label}
                {...rowProps}
                hasChevron={false}
                onPress={() => selectAction(onPress)}
              />
            ))}
          </ListGroup>
        </ScrollView>
      </ModalSheet>
    </>
  );
}
