import { useMemo } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import type { JournalReader } from '../services/store/journalReader';
import type { JournalWriter } from '../services/store/journalWriter';

export type JournalActions = Pick<JournalWriter, 'save' | 'remove'> &
  Pick<JournalReader, 'readCheckIns'>;

/** Each write is atomic and local. Show a rejection with `describeError`. */
export function useJournal(): JournalActions {
  const { reader, writer } = useUserSession().store;
  return useMemo(
    () => ({
      save: writer.save.bind(writer),
      remove: writer.remove.bind(writer),
      readCheckIns: reader.readCheckIns.bind(reader),
    }),
    [reader, writer],
  );
}
