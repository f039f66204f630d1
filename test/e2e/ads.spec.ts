import type { Page } from '@playwright/test';

import {
  FEATURED_ARTICLE_TITLE,
  getArticleCard,
  getSupportSheet,
  openSupport,
} from '../support/content';
import { expect, test } from '../support/fixtures';

/** Also matches a banner that is rendered but hidden behind another screen. */
function getBanner(page: Page) {
  return page.getByRole('button', { name: /^Ad: /, includeHidden: true });
}

test('the ad request carries no token or user data', async ({
  page,
  backend,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const pendingRequest = page.waitForRequest(/\/ads\//);
  await openApp({ account });

  const request = await pendingRequest;

  const headers = await request.allHeaders();
  expect(request.url()).toBe(`${backend.apiUrl}/ads/banner`);
  expect(request.postData()).toBeNull();
  expect(headers).not.toHaveProperty('authorization');
  expect(headers).not.toHaveProperty('cookie');
  for (const identifier of [account.id, account.email, account.token]) {
    expect(JSON.stringify(headers)).not.toContain(identifier);
  }
});

test('no ad is rendered during a check-in', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await expect(getBanner(page)).toBeVisible();

  await page.getByRole('button', { name: 'Quick check-in' }).click();

  await expect(page.getByText('1 of 8')).toBeVisible();
  await expect(getBanner(page)).toHaveCount(0);
});

test('no ad is rendered under the Support sheet', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await expect(getBanner(page)).toBeVisible();

  await openSupport(page);
  await expect(getBanner(page)).toHaveCount(0);

  await getSupportSheet(page).getByRole('button', { name: 'Close' }).click();
  await expect(getBanner(page)).toBeVisible();
});

test('no ad is requested or rendered on the Disclaimer', async ({
  page,
  createAccount,
  openApp,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await openApp({ account: await createAccount({ hasAcceptedDisclaimer: false }) });

  await expect(page.getByRole('button', { name: /I understand/ })).toBeVisible();
  await expect(getBanner(page)).toHaveCount(0);
  expect(requestedUrls.filter(url => url.endsWith('/ads/banner'))).toEqual([]);
});

test('a house ad opens its feature', async ({ page, backend, createAccount, openApp }) => {
  await page.route(`${backend.apiUrl}/ads/banner`, route =>
    route.fulfill({ json: { creative: { headline: 'Short reads', destination: 'reading' } } }),
  );
  await openApp({ account: await createAccount() });

  await getBanner(page).click();

  await expect(getArticleCard(page, FEATURED_ARTICLE_TITLE)).toBeVisible();
});
