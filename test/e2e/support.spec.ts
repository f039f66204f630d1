import { getSupportSheet, openSupport, selectSupportRegion } from '../support/content';
import { expect, test } from '../support/fixtures';
import { blockApi } from '../support/networkFaults';

test('Support works signed out on a first launch with no network', async ({
  page,
  backend,
  openApp,
}) => {
  await blockApi(page, backend.apiUrl);
  await openApp();

  await openSupport(page);

  const sheet = getSupportSheet(page);
  await expect(sheet.getByRole('button', { name: 'Call 911' })).toBeVisible();
  await expect(sheet.getByRole('button', { name: 'Text HOME to 741741' })).toBeVisible();
});

test("Support starts in the profile's region", async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount({ region: 'AU' }) });

  await openSupport(page);

  await expect(page.getByRole('heading', { name: 'Australia' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call 000' })).toBeVisible();
});

test('a region changed offline survives a relaunch', async ({ page, backend, openApp }) => {
  await blockApi(page, backend.apiUrl);
  await openApp();
  await openSupport(page);

  await selectSupportRegion(page, 'United Kingdom');
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
  await openApp();
  await openSupport(page);

  await expect(page.getByRole('button', { name: 'Call 116123, Samaritans' })).toBeVisible();
});

test('an unlisted region gets the directories and no emergency number', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSupport(page);

  await selectSupportRegion(page, 'Iceland');

  const sheet = getSupportSheet(page);
  await expect(sheet).toContainText('call your local emergency number');
  await expect(sheet).toContainText('Find A Helpline');
  await expect(sheet.getByRole('button', { name: /^Call/ })).toHaveCount(0);
});

test("an editor's new resource reaches the app and stays available offline", async ({
  page,
  backend,
  createAccount,
  openApp,
  queryDatabase,
}) => {
  const callButton = page.getByRole('button', { name: 'Call 0100, Test line' });
  await queryDatabase(`
    INSERT INTO support_resources (region, name, description, action_type, action_value, sort_order)
    VALUES ('AQ', 'Test line', 'Added by an editor.', 'call', '0100', 1)`);

  await openApp({ account: await createAccount({ region: 'AQ' }) });
  await openSupport(page);
  await expect(callButton).toBeVisible();

  await blockApi(page, backend.apiUrl);
  await openApp();
  await openSupport(page);
  await expect(callButton).toBeVisible();
});

test('every action is reachable at 320 points wide with 200% text', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp();
  await openSupport(page);
  await page.evaluate(() =>
    window.dispatchEvent(new CustomEvent('textscalechange', { detail: 2 })),
  );

  const actions = getSupportSheet(page).getByRole('button', { name: /^(Call|Text|Open website)/ });

  await expect(actions).toHaveCount(7);
  for (const action of await actions.all()) {
    await action.scrollIntoViewIfNeeded();
    await expect(action).toBeInViewport({ ratio: 0.95 });
  }
});
