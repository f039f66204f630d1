import { ConfirmDialog } from './Dialog';

interface Props {
  isVisible: boolean;
  message?: string;
  onLeave: () => void;
  /** Called for either answer. */
  onClose: () => void;
}

/** Asks before an editor closes with changes that are stored nowhere. */
export function LeaveDialog({
  isVisible,
  message = 'Your latest changes couldn’t be kept on this phone, so they would be lost.',
  onLeave,
  onClose,
}: Props) {
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Leave without saving?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Leave"
      onConfirm={() => {
        onClose();
        onLeave();
      }}
      onCancel={onClose}
    />
  );
}
