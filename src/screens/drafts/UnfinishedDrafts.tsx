import { useIsFocused, useNavigation } from '@react-navigation/native';

import { CHECK_IN_DRAFT_PREFIX, checkInDraftSchema } from '../../domain/checkInDraft';
import { buildNoteContent, NOTE_DRAFT_PREFIX, noteDraftSchema } from '../../domain/noteDraft';
import { useDrafts } from '../../hooks/useDrafts';
import { DraftCard } from './DraftCard';

function CheckInDrafts() {
  const navigation = useNavigation();
  const { data: drafts = [] } = useDrafts(CHECK_IN_DRAFT_PREFIX, checkInDraftSchema);
  return drafts.map(({ key, value: { localDate, startedDate, openedVersion } }) => (
    <DraftCard
      key={key}
      draftKey={key}
      label={openedVersion ? 'Unsaved changes to a check-in' : 'Unfinished check-in'}
      localDate={localDate ?? startedDate}
      onContinue={() => navigation.navigate('CheckIn', { localDate: localDate ?? undefined })}
    />
  ));
}

function NoteDrafts() {
  const navigation = useNavigation();
  const { data: drafts = [] } = useDrafts(NOTE_DRAFT_PREFIX, noteDraftSchema);
  return drafts.map(({ key, value: draft }) => (
    <DraftCard
      key={key}
      draftKey={key}
      label={draft.openedVersion ? 'Unsaved changes to a note' : 'Unfinished note'}
      localDate={draft.localDate}
      excerpt={draft.title.trim() || buildNoteContent(draft)?.body}
      onContinue={() => navigation.navigate('NoteEditor', { noteId: draft.id })}
    />
  ));
}

/** Unmounted while another screen is in front, so that editing a draft does not re-render it. */
export function UnfinishedDrafts() {
  if (!useIsFocused()) return null;
  return (
    <>
      <CheckInDrafts />
      <NoteDrafts />
    </>
  );
}
