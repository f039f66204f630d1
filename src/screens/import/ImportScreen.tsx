import { Button } from '../../components/Button';
import { HelperText } from '../../components/HelperText';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useImport, type ImportChoices, type ImportFile } from '../../hooks/useImport';
import type { ScreenProps } from '../routes';
import { ImportIntro } from './ImportIntro';
import { ImportOutcome } from './ImportOutcome';
import { ImportReview } from './ImportReview';

const REVIEW_SKELETON_HEIGHTS = [200, 120, 120];

function ImportRefusal({ message }: { message: string }) {
  const title = 'That file couldn’t be imported';
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState icon="file-question-outline" title={title} message={message}>
      <Text variant="caption" color="textSecondary" isCentered>
        Nothing in your journal was changed.
      </Text>
    </EmptyState>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { state, pickFile, importFile } = useImport();
  const header = <StackHeader title="Import" />;

  async function startImport(file: ImportFile, choices: ImportChoices): Promise<void> {
    const isImported = await importFile(file, choices);
    if (navigation.isFocused()) return;
    if (isImported) showToast('Your import has finished');
    else showToast('Your import didn’t finish. Nothing was changed.', 'error');
  }

  switch (state.status) {
    case 'idle':
      return (
        <Screen header={header} footer={<Button label="Choose a file" onPress={pickFile} />}>
          <ImportIntro />
        </Screen>
      );
    case 'reading':
      return (
        <Screen header={header}>
          <HelperText>Reading your file…</HelperText>
          <Skeleton cardHeights={REVIEW_SKELETON_HEIGHTS} />
        </Screen>
      );
    case 'refused':
      return (
        <Screen header={header} footer={<Button label="Choose another file" onPress={pickFile} />}>
          <ImportRefusal message={state.message} />
        </Screen>
      );
    case 'previewing':
    case 'importing':
      return (
        <ImportReview
          file={state.file}
          progress={state.status === 'importing' ? state.progress : null}
          failure={state.status === 'previewing' ? state.failure : null}
          onImport={choices => startImport(state.file, choices)}
          onPickFile={pickFile}
        />
      );
    case 'finished':
      return (
        <Screen
          header={header}
          footer={
            <>
              <Button
                label="Open History"
                onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
              />
              <Button label="Import another file" variant="plain" onPress={pickFile} />
            </>
          }
        >
          <ImportOutcome summary={state.summary} />
        </Screen>
      );
  }
}
