import { z } from 'zod';

import { AREA_IDS, AREAS, type Area } from './areas';

export const TOPIC_IDS = [...AREA_IDS, 'habits', 'journaling'] as const;

/** What an article is about: a tracked area, habits or journaling. */
export type TopicId = (typeof TOPIC_IDS)[number];

export const TOPICS: Record<TopicId, Pick<Area, 'name' | 'shortName'>> = {
  ...AREAS,
  habits: { name: 'Habits', shortName: 'Habits' },
  journaling: { name: 'Journaling', shortName: 'Journaling' },
};

export const articleSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  body: z.string(),
  // A newer server can send topics that this release does not know.
  areas: z.array(z.string()),
  sourceNote: z.string(),
  publishedAt: z.string(),
});

export type Article = z.infer<typeof articleSchema>;

const WORDS_PER_MINUTE = 200;

function isTopicId(value: string): value is TopicId {
  return TOPIC_IDS.some(topic => topic === value);
}

/** Returns the article's first known topic, which sets its artwork and label. */
export function getPrimaryTopic(article: Article): TopicId {
  return article.areas.find(isTopicId) ?? 'journaling';
}

/** Returns the articles about `topic`, starting with those that have it as their primary topic. */
export function filterByTopic(articles: readonly Article[], topic: TopicId): Article[] {
  const matches = articles.filter(article => article.areas.includes(topic));
  return [
    ...matches.filter(article => getPrimaryTopic(article) === topic),
    ...matches.filter(article => getPrimaryTopic(article) !== topic),
  ];
}

/** Formats the primary topic and the reading time: "Sleep · 3 min read". */
export function formatByline(article: Article): string {
  const wordCount = article.body.trim().split(/\s+/).length;
  const minutes = Math.ceil(wordCount / WORDS_PER_MINUTE);
  return `${TOPICS[getPrimaryTopic(article)].name} · ${minutes} min read`;
}
