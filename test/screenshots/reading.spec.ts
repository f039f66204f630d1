import { type Article, filterByTopic, TOPIC_IDS, TOPICS } from '../../src/domain/articles';
import { FEATURED_ARTICLE_TITLE, getArticleCard } from '../support/content';
import { resumeApp } from '../support/device';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openTab } from '../support/navigation';
import { blockApi } from '../support/networkFaults';
import { openRoute } from '../support/openRoute';

test('Reading with articles', async ({ page, backend, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  await getArticleCard(page, FEATURED_ARTICLE_TITLE).waitFor();
  await captureState('list');

  await getArticleCard(page, FEATURED_ARTICLE_TITLE).click();
  await captureState('article', { includesFullHeight: true });

  await blockApi(page, backend.apiUrl);
  await openApp();
  await openTab(page, 'Reading');
  await page.getByText('saved on this phone').waitFor();
  await captureState('offline');
});

test('Reading by topic', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  for (const topic of TOPIC_IDS) {
    const chip = page.getByRole('radio', { name: TOPICS[topic].shortName });
    await chip.click();
    await captureState(`topic-${topic}`, {
      prepareVariant: () =>
        chip.evaluate(element => element.scrollIntoView({ block: 'nearest', inline: 'center' })),
    });
  }

  await getArticleCard(page, 'What writing it down can do').click();
  await captureState('article-with-list', {
    prepareVariant: () => page.getByText('What I could use now').scrollIntoViewIfNeeded(),
  });
});

test('Reading without articles', async ({
  page,
  backend,
  createAccount,
  openApp,
  captureState,
}) => {
  const articlesUrl = `${backend.apiUrl}/articles`;
  await page.route(articlesUrl, route => route.abort());
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  await page.getByText('No articles saved yet').waitFor();
  await captureState('error');

  await page.route(articlesUrl, route => route.fulfill({ json: { articles: [] } }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('Nothing to read yet').waitFor();
  await captureState('empty');
});

test('Reading after articles are withdrawn', async ({
  page,
  backend,
  createAccount,
  openApp,
  captureState,
}) => {
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  await page.getByRole('radio', { name: 'Sleep' }).click();
  await getArticleCard(page, FEATURED_ARTICLE_TITLE).click();

  await page.route(`${backend.apiUrl}/articles`, async route => {
    const { articles }: { articles: Article[] } = await (await route.fetch()).json();
    await route.fulfill({ json: { articles: filterByTopic(articles, 'calm') } });
  });
  await resumeApp(page);
  await page.getByText('This article isn’t here').waitFor();
  await captureState('article-withdrawn');

  await page.getByRole('button', { name: 'Go back' }).click();
  await captureState('empty-topic');
});

test('Reading while loading', async ({ page, backend, createAccount, openApp, captureState }) => {
  // The handler never answers, so the request stays pending.
  await page.route(`${backend.apiUrl}/articles`, () => {});
  await openApp({ account: await createAccount() });
  await openTab(page, 'Reading');
  await captureState('loading');
  await openRoute(page, 'Article', { articleId: 'pending' });
  await getButton(page, 'Back').waitFor();
  await captureState('article-loading');
});
