import { act, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import type { FakePlatform } from '../../test/fakes/platform';
import { renderSignedInHook } from '../../test/fakes/renderSignedInHook';
import { createSignedInPlatform } from '../../test/fakes/storedSession';
import { buildCheckIn } from '../../test/support/records';
import { useDrafts, useDraftStore } from './useDrafts';
import { useJournal } from './useJournal';
import { useCheckIns } from './useRecords';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const draftSchema = z.string();

async function renderJournal(platform: FakePlatform) {
  const view = await renderSignedInHook(
    () => ({
      journal: useJournal(),
      march: useCheckIns(MARCH).data,
      all: useCheckIns().data,
      drafts: useDrafts('checkIn', draftSchema).data,
      ...useDraftStore('checkIn'),
    }),
    platform,
  );
  await waitFor(() =>
    expect(view.result.current).toMatchObject({ drafts: expect.any(Array), march: [] }),
  );
  return view;
}

it('shows a save while offline', async () => {
  const { result } = await renderJournal(await createSignedInPlatform());
  await act(() => result.current.journal.save({ checkIns: [buildCheckIn('2026-03-10')] }));
  await waitFor(() => expect(result.current.march).toHaveLength(1));
});

it('keeps the array of a range that a save does not touch', async () => {
  const { result } = await renderJournal(await createSignedInPlatform());
  await act(() => result.current.journal.save({ checkIns: [buildCheckIn('2026-03-10')] }));
  await waitFor(() => expect(result.current.march).toHaveLength(1));
  const { march } = result.current;

  await act(() => result.current.journal.save({ checkIns: [buildCheckIn('2026-01-22')] }));

  await waitFor(() => expect(result.current.all).toHaveLength(2));
  expect(result.current.march).toBe(march);
});

it('restores a draft after a restart, and drops it with the save', async () => {
  const platform = await createSignedInPlatform();
  const firstLaunch = await renderJournal(platform);
  await act(() => firstLaunch.result.current.saveDraft('Typed text'));
  firstLaunch.unmount();

  const { result } = await renderJournal(platform);
  expect(result.current.drafts).toMatchObject([{ value: 'Typed text' }]);

  await act(() => result.current.journal.save({}, { dropDraft: 'checkIn' }));
  await waitFor(() => expect(result.current.drafts).toEqual([]));
});
