import { filterByTopic, formatByline, getPrimaryTopic } from './articles';
import type { Article } from './articles';

function buildArticle(areas: string[], body = 'Body'): Article {
  return { id: areas.join(), title: '', summary: '', sourceNote: '', publishedAt: '', areas, body };
}

test('filtering lists articles with the primary topic first', () => {
  const articles = [['sleep', 'mood'], ['calm'], ['mood']].map(areas => buildArticle(areas));

  expect(filterByTopic(articles, 'mood').map(({ id }) => id)).toEqual(['mood', 'sleep,mood']);
});

test('the primary topic skips topics that this release does not know', () => {
  expect(getPrimaryTopic(buildArticle(['nutrition', 'calm']))).toBe('calm');
});

test.each([
  [1, 'Energy balance · 1 min read'],
  [400, 'Energy balance · 2 min read'],
  [401, 'Energy balance · 3 min read'],
])('a body of %i words has the byline %j', (wordCount, expectedByline) => {
  const article = buildArticle(['energyBalance'], 'word '.repeat(wordCount));

  expect(formatByline(article)).toBe(expectedByline);
});
