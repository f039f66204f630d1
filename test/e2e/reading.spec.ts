import { FEATURED_ARTICLE_TITLE, getArticleCard } from '../support/content';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/navigation';
import { blockApi } from '../support/networkFaults';

test('the area filter narrows the list', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  await expect(getArticleCard(page, FEATURED_ARTICLE_TITLE)).toBeVisible();

  await page.getByRole('radio', { name: 'Calm' }).click();

  await expect(page.getByRole('button', { name: /min read/ })).toHaveText([
    /A slower breath for a tense moment/,
    /Mindfulness, without the promises/,
  ]);
});

test('an article that was never opened is readable after an offline relaunch', async ({
  page,
  backend,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  await expect(getArticleCard(page, FEATURED_ARTICLE_TITLE)).toBeVisible();

  await blockApi(page, backend.apiUrl);
  await openApp();
  await openTab(page, 'Reading');
  await expect(page.getByText('Showing the articles saved on this phone.')).toBeVisible();
  await getArticleCard(page, FEATURED_ARTICLE_TITLE).click();

  await expect(page.getByRole('heading', { name: 'One thing to try' })).toBeVisible();
  await expect(page.getByText('doi:10.2196/12613')).toBeVisible();
});

test('with nothing cached, a failed load can be retried', async ({
  page,
  backend,
  createAccount,
  openApp,
}) => {
  await page.route(`${backend.apiUrl}/articles`, route => route.abort());
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  await expect(page.getByRole('heading', { name: 'No articles saved yet' })).toBeVisible();

  await page.unroute(`${backend.apiUrl}/articles`);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getArticleCard(page, FEATURED_ARTICLE_TITLE)).toBeVisible();
});

test("an editor's correction and withdrawal replace the cached article", async ({
  page,
  createAccount,
  openApp,
  queryDatabase,
}) => {
  const [{ id }] = await queryDatabase(`
    INSERT INTO articles (title, summary, body, areas, source_note, published_at)
    VALUES ('First title', 'Summary', 'Body', '{habits}', 'Source', '2020-01-01') RETURNING id`);
  const account = await createAccount();
  const openHabitArticles = async () => {
    await openApp({ account });
    await openTab(page, 'Reading');
    await page.getByRole('radio', { name: 'Habits' }).click();
  };
  await openHabitArticles();
  await expect(getArticleCard(page, 'First title')).toBeVisible();

  await queryDatabase("UPDATE articles SET title = 'Corrected title' WHERE id = $1", [id]);
  await openHabitArticles();
  await expect(getArticleCard(page, 'Corrected title')).toBeVisible();

  await queryDatabase('UPDATE articles SET published_at = NULL WHERE id = $1', [id]);
  await openHabitArticles();
  await expect(page.getByRole('button', { name: /min read/ })).toHaveText([/Habits take/]);
});

test('a related article opens at its top', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  await getArticleCard(page, FEATURED_ARTICLE_TITLE).click();

  await getArticleCard(page, 'How much sleep is enough?').click();

  await expect(page.getByRole('heading', { name: 'How much sleep is enough?' })).toBeInViewport();
});
