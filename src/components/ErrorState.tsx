import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScreenSize } from '../hooks/useScreenSize';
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
  const { isNarrow } = useScreenSize();
  return (
    <EmptyState
      // On the smallest phones, artwork would push Try again below the fold.
      icon={isNarrow ? null : icon}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
