import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { Text } from '../../components/Text';
import { usePlatform } from '../../contexts/PlatformContext';
import { LIMITS } from '../../domain/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RecorderNotice } from '../../hooks/useVoiceRecorder';

const MESSAGES: Record<RecorderNotice, string> = {
  permissionDenied: 'To record, allow Evenday to use the microphone in your phone’s settings.',
  startFailed: 'Recording didn’t start. Another app may be using the microphone.',
  stopFailed: 'Nothing was recorded. Please try again.',
  interrupted: 'Recording was interrupted. Everything up to then is kept.',
  lost: 'Sorry, Evenday closed before your recording could be kept. Anything you wrote is still here.',
  limitReached: `Recording stopped at the ${LIMITS.recordingSeconds / 60}-minute limit. It’s all kept.`,
};

function PermissionNotice() {
  const { microphonePermission } = usePlatform();
  useAnnouncement(MESSAGES.permissionDenied);
  return (
    <Card variant="notice">
      <Text color="noticeText">{MESSAGES.permissionDenied}</Text>
      <Button
        label="Open settings"
        variant="notice"
        isCompact
        onPress={() => void microphonePermission.openSettings()}
      />
    </Card>
  );
}

function StopReason({ message }: { message: string }) {
  useAnnouncement(message);
  return <InlineMessage message={message} />;
}

export function RecorderNoticeView({ notice }: { notice: RecorderNotice }) {
  if (notice === 'permissionDenied') return <PermissionNotice />;
  const isFailure = notice === 'startFailed' || notice === 'stopFailed';
  const Message = isFailure ? InlineError : StopReason;
  return <Message message={MESSAGES[notice]} />;
}
