import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';
import { test } from '../support/fixtures';
import { makeFriends, sendFriendRequest, shareStreak } from '../support/friends';
import { getButton, getField, getHeading } from '../support/locators';
import { openMeRow } from '../support/navigation';

const BLOCKS_URL = '**/blocks';
const UNAVAILABLE_RESPONSE = { status: 503, json: { code: 'unavailable', message: 'Unavailable' } };

test('with friends', async ({ page, context, today, createAccount, openApp, captureState }) => {
  const account = await createAccount();
  const checkIns = buildDailyCheckIns(today, Array(12).fill({}));
  const sharingFriend = await createAccount({ displayName: 'Łukasz', journal: { checkIns } });
  await makeFriends(account, sharingFriend);
  await shareStreak(account, sharingFriend);
  await shareStreak(sharingFriend, account);
  await makeFriends(account, await createAccount({ displayName: '민수' }));
  await sendFriendRequest(await createAccount({ displayName: 'Zoë' }), account);
  const longName = 'Zoé with a display name of forty letters';
  await sendFriendRequest(account, await createAccount({ displayName: longName }));
  await createAccount({ displayName: 'Zoe' });
  await openApp({ account });
  await openMeRow(page, 'Friends');
  await page.getByText('12-day streak').waitFor();
  await captureState('friends', { includesFullHeight: true });
  await getField(page, 'Search by name').fill('zoe');
  await getButton(page, 'Add Zoe').waitFor();
  await captureState('search');
  await getField(page, 'Search by name').clear();
  await getButton(page, 'More for Łukasz').click();
  await captureState('menu');
  await getButton(page, 'Block').click();
  await getButton(page, 'Not now').waitFor();
  await captureState('block');
  await getButton(page, 'Block').click();
  await getButton(page, 'Blocked people').click();
  await getButton(page, 'Unblock Łukasz').waitFor();
  await captureState('blocked-people');
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await page.getByText('this list may be out of date').waitFor();
  await captureState('offline', {
    prepareVariant: () => page.getByText('may be out of date').scrollIntoViewIfNeeded(),
  });
});

test('without friends', async ({ page, context, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Friends');
  await getHeading(page, 'A little company').waitFor();
  await captureState('empty');
  await getButton(page, 'Blocked people').click();
  await getHeading(page, 'Nobody is blocked').waitFor();
  await captureState('blocked-people-empty');
  await getButton(page, 'Back').click();
  await getField(page, 'Search by name').fill('No such name');
  await getHeading(page, 'Nobody by that name').waitFor();
  await captureState('search-empty');
  await context.setOffline(true);
  await getField(page, 'Search by name').fill('User');
  await getHeading(page, 'You’re offline').waitFor();
  await captureState('search-offline');
});

test('loading and failing', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await page.route('**/friends', route => route.fulfill(UNAVAILABLE_RESPONSE));
  await page.route('**/friends/search*', () => undefined);
  await openMeRow(page, 'Friends');
  await getButton(page, 'Try again').waitFor();
  await captureState('error');
  await getField(page, 'Search by name').fill('User');
  await captureState('search-loading');

  await getField(page, 'Search by name').clear();
  await page.route(BLOCKS_URL, route => route.fulfill(UNAVAILABLE_RESPONSE));
  await getButton(page, 'Blocked people').click();
  await getHeading(page, 'That didn’t load').waitFor();
  await captureState('blocked-people-error');
});

test('pending lists', async ({ page, createAccount, openApp, captureState }) => {
  const account = await createAccount();
  await page.route('**/friends', () => undefined);
  await openApp({ account });
  await openMeRow(page, 'Friends');
  await captureState('loading');
  await page.route(BLOCKS_URL, () => undefined);
  await getButton(page, 'Blocked people').click();
  await captureState('blocked-people-loading');
});
