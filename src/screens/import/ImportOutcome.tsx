import { EmptyState } from '../../components/EmptyState';
import { Card } from '../../components/Card';
import { IntroPanel } from '../../components/IntroPanel';
import type { IconName } from '../../components/Icon';
import { InlineMessage } from '../../components/InlineMessage';
import { ListGroup, ListRow } from '../../components/List';
import { formatCount } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ImportSummary } from '../../hooks/useImport';

function listAdditions({ addedCounts, recordings }: ImportSummary) {
  const additions: { icon: IconName; count: number; noun: string }[] = [
    { icon: 'calendar-check-outline', count: addedCounts.checkIns, noun: 'day' },
    { icon: 'note-text-outline', count: addedCounts.notes, noun: 'note' },
    { icon: 'microphone-outline', count: recordings.restoredCount, noun: 'recording' },
    { icon: 'sprout-outline', count: addedCounts.habits, noun: 'habit' },
    { icon: 'check-circle-outline', count: addedCounts.habitLogs, noun: 'habit tick' },
  ];
  return additions.filter(addition => addition.count > 0);
}

export function ImportOutcome({ summary }: { summary: ImportSummary }) {
  const additions = listAdditions(summary);
  const { keptDayCount, recordings } = summary;
  const title = additions.length > 0 ? 'Your history is here' : 'Nothing new to add';
  useAnnouncement(title);

  if (additions.length === 0) {
    return (
      <EmptyState
        icon="check-all"
        title={title}
        message="Your journal already has these days, and they stay as they are."
      />
    );
  }
  return (
    <>
      <IntroPanel
        icon="check"
        title={title}
        message="It now shows in History, and counts toward your usual ranges and insights."
      />
      {recordings.unavailableCount > 0 && (
        <Card variant="notice">
          <InlineMessage
            icon="microphone-off"
            color="noticeText"
            message={`${formatCount(recordings.unavailableCount, 'recording')} couldn’t be restored, because the export’s links no longer work. The text of each note is here.`}
          />
        </Card>
      )}
      <ListGroup>
        {additions.map(({ icon, count, noun }) => (
          <ListRow key={noun} icon={icon} label={`${formatCount(count, noun)} added`} />
        ))}
      </ListGroup>
      {keptDayCount > 0 && (
        <InlineMessage
          message={`${formatCount(keptDayCount, 'day')} already had a check-in, which stayed as it was.`}
        />
      )}
    </>
  );
}
