import { showErrorToast } from '../../components/showErrorToast';
import { useFriendMutation } from '../../hooks/useFriends';
import type { FriendAction } from '../../hooks/useFriends';

interface FriendActionState {
  pendingAction: FriendAction | null;
  /** Ignored while another action on this user is pending. A failure shows a toast. */
  runAction(action: FriendAction): void;
}

export function useFriendAction(userId: string): FriendActionState {
  const { mutate, isPending, variables } = useFriendMutation(userId, showErrorToast);
  return {
    pendingAction: isPending ? variables : null,
    runAction(action) {
      if (!isPending) mutate(action);
    },
  };
}
