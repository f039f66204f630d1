import { SectionHeader } from '../../components/SectionHeader';
import { filterByTopic } from '../../domain/articles';
import type { TopicId } from '../../domain/articles';
import { useArticles } from '../../hooks/useContent';
import { ArticleCard } from './ArticleCards';

const MAX_ARTICLE_COUNT = 3;

interface Props {
  topic: TopicId;
  excludedArticleId?: string;
}

/** A heading and cards, as direct children of a `Screen`. Renders nothing without articles. */
export function RelatedArticles({ topic, excludedArticleId }: Props) {
  const articles = filterByTopic(useArticles().value ?? [], topic)
    .filter(article => article.id !== excludedArticleId)
    .slice(0, MAX_ARTICLE_COUNT);
  if (articles.length === 0) return null;
  return (
    <>
      <SectionHeader title="Related reading" />
      {articles.map(article => (
        <ArticleCard key={article.id} article={article} />
      ))}
    </>
  );
}
