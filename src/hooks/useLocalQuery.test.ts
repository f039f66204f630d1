import { act, waitFor } from '@testing-library/react-native';

import { renderSignedInHook } from '../../test/fakes/renderSignedInHook';
import { createSignedInPlatform } from '../../test/fakes/storedSession';
import { buildCheckIn } from '../../test/support/records';
import { useJournal } from './useJournal';
import { useLocalQuery } from './useLocalQuery';

it('reruns a low-priority query after the other queries of its source', async () => {
  const reads = [];
  const { result } = await renderSignedInHook(
    () => {
      useLocalQuery(['low'], ['checkIns'], async () => reads.push('low'), { isLowPriority: true });
      useLocalQuery(['normal'], ['checkIns'], async () => reads.push('normal'));
      return useJournal();
    },
    await createSignedInPlatform(),
  );
  await waitFor(() => expect(reads).toHaveLength(2));

  await act(() => result.current.save({ checkIns: [buildCheckIn('2026-03-10')] }));

  await waitFor(() => expect(reads.slice(2)).toEqual(['normal', 'low']));
});
