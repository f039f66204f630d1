import type { Locator, Page } from '@playwright/test';

export const FEATURED_ARTICLE_TITLE = 'How sleep and mood move together';

export function getSupportSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Support' });
}

export function getArticleCard(page: Page, title: string): Locator {
  return page.getByRole('button', { name: title });
}

export async function openSupport(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Support$|support options/ }).click();
  await getSupportSheet(page).waitFor();
}

export async function selectSupportRegion(page: Page, regionName: string): Promise<void> {
  await page.getByRole('button', { name: 'Change region' }).click();
  await page.getByLabel('Search countries').fill(regionName);
  await page.getByRole('radio', { name: regionName, exact: true }).click();
}
