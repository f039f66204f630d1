import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme';
import { HelperText } from '../../components/HelperText';
import { ErrorState } from '../../components/ErrorState';
import { InlineError } from '../../components/InlineMessage';
import { Screen, ScreenFrame } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { usePlatform } from '../../contexts/PlatformContext';
import { formatCount } from '../../domain/text';
import { useReportPdf } from '../../hooks/useReportPdf';
import type { ExportFile } from '../../platform';
import type { ScreenProps } from '../routes';

const HEADER = <StackHeader title="Your report" />;
const PAGE_SKELETON_HEIGHTS = [72, 72, 200, 200];

interface ReportPagesProps {
  file: ExportFile;
  includesNotes: boolean;
  onRetry: () => void;
}

function ReportPages({ file, includesNotes, onRetry }: ReportPagesProps) {
  const { PdfView, share } = usePlatform();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasViewFailed, setHasViewFailed] = useState(false);
  const [shareStatus, setShareStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  function shareReport(): void {
    setShareStatus('sharing');
    share([file]).then(
      () => setShareStatus('idle'),
      () => setShareStatus('failed'),
    );
  }

  if (hasViewFailed) {
    return (
      <Screen header={HEADER}>
        <ErrorState message="The report’s pages couldn’t be shown." onRetry={onRetry} />
      </Screen>
    );
  }

  const notesLabel = includesNotes ? 'Includes your notes' : 'Without your notes';
  return (
    <ScreenFrame
      header={HEADER}
      footer={
        <>
          {shareStatus === 'failed' ? (
            <InlineError message="The share sheet didn’t open. Please try again." />
          ) : (
            <Text variant="caption" color="textSecondary" isCentered>
              {pageCount === null
                ? notesLabel
                : `${formatCount(pageCount, 'page')} · ${notesLabel}`}
            </Text>
          )}
          <Button
            label="Share PDF"
            icon="share-variant-outline"
            isBusy={shareStatus === 'sharing'}
            onPress={shareReport}
          />
        </>
      }
    >
      <View style={styles.pages}>
        <PdfView
          uri={file.uri}
          accessibilityLabel="Report pages"
          onLoad={setPageCount}
          onError={() => setHasViewFailed(true)}
        />
      </View>
    </ScreenFrame>
  );
}

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>) {
  const { file, error, retry } = useReportPdf(route.params);
  if (file) {
    return <ReportPages file={file} includesNotes={route.params.includesNotes} onRetry={retry} />;
  }
  if (error) {
    return (
      <Screen header={HEADER}>
        <ErrorState
          title="The report couldn’t be made"
          message="Your phone may be short of space. Free some up, or choose fewer dates."
          icon="file-alert-outline"
          onRetry={retry}
        />
      </Screen>
    );
  }
  return (
    <Screen header={HEADER}>
      <HelperText>Putting your pages together…</HelperText>
      <Skeleton cardHeights={PAGE_SKELETON_HEIGHTS} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, paddingHorizontal: spacing.screen, paddingTop: 4 },
});
