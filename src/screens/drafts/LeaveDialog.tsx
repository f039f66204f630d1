import { ConfirmDialog } from '../../components/Dialog';

interface Props {
  isVisible: boolean;
  message: string;
  onLeave: () => void;
  onStay: () => void;
}

/** Asks before an editor closes with changes that are stored nowhere. */
export function LeaveDialog({ isVisible, message, onLeave, onStay }: Props) {
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Leave without saving?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Leave"
      onConfirm={onLeave}
      onCancel={onStay}
    />
  );
}
