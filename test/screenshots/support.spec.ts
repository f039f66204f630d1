import { openSupport, selectSupportRegion } from '../support/content';
import { test } from '../support/fixtures';

test('Support', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount({ region: 'US' }) });
  await openSupport(page);
  await captureState('listed-region', { includesFullHeight: true });

  await page.evaluate(() => {
    window.open = () => {
      throw new Error('Simulated failure to open a URL');
    };
  });
  await page.getByRole('button', { name: /^Text 988/ }).click();
  const failure = page.getByText('That didn’t open on this device');
  await captureState('open-failed', {
    prepareVariant: () => failure.scrollIntoViewIfNeeded(),
  });
  await page.reload();
  await openSupport(page);

  await selectSupportRegion(page, 'Switzerland');
  await captureState('long-name');

  await selectSupportRegion(page, 'India');
  await captureState('long-number', {
    prepareVariant: () => page.getByRole('button', { name: /Vandrevala/ }).scrollIntoViewIfNeeded(),
  });

  await selectSupportRegion(page, 'Iceland');
  await captureState('unlisted-region');

  await page.getByRole('button', { name: 'Change region' }).click();
  await captureState('region-picker');

  await page.getByLabel('Search countries').fill('Atlantis');
  await captureState('region-picker-no-match');
});
