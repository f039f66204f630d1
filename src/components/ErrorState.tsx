import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface Props {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  icon?: IconName;
  onRetry: () => void;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  icon = 'weather-cloudy-alert',
  onRetry,
}: Props) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
