import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { InlineMessage } from '../../components/InlineMessage';
import { ListScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { filterByTopic, TOPIC_IDS, TOPICS } from '../../domain/articles';
import type { Article, TopicId } from '../../domain/articles';
import { describeError } from '../../hooks/useApi';
import { useArticles } from '../../hooks/useContent';
import type { Content } from '../../hooks/useContent';
import { spacing } from '../../theme';
import { ArticleCard, FeaturedArticleCard } from './ArticleCards';

export function ReadingScreen() {
  const content = useArticles();
  const [topic, setTopic] = useState<TopicId | null>(null);
  const articles = content.value ?? [];
  return (
    <ListScreen
      header={<TabHeader title="Reading" />}
      onRefresh={content.refresh}
      data={topic ? filterByTopic(articles, topic) : articles}
      initialNumToRender={5}
      keyExtractor={article => article.id}
      renderItem={({ item, index }) =>
        index === 0 ? <FeaturedArticleCard article={item} /> : <ArticleCard article={item} />
      }
      ListHeaderComponent={
        articles.length > 0 ? (
          <View style={styles.listHeader}>
            <TopicFilter selectedTopic={topic} onSelect={setTopic} />
            {content.error && (
              <InlineMessage
                icon="cloud-off-outline"
                message="Showing the articles saved on this phone."
              />
            )}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <NoArticles content={content} topic={topic} onShowAll={() => setTopic(null)} />
      }
    />
  );
}

interface TopicFilterProps {
  selectedTopic: TopicId | null;
  onSelect: (topic: TopicId | null) => void;
}

function TopicFilter({ selectedTopic, onSelect }: TopicFilterProps) {
  return (
    <View role="radiogroup" aria-label="Topic">
      <ChipScroller>
        {[null, ...TOPIC_IDS].map(topic => (
          <Chip
            key={topic ?? 'all'}
            label={topic ? TOPICS[topic].shortName : 'All'}
            isSelected={topic === selectedTopic}
            onPress={() => onSelect(topic)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

interface NoArticlesProps {
  content: Content<Article[]>;
  topic: TopicId | null;
  onShowAll: () => void;
}

function NoArticles({ content, topic, onShowAll }: NoArticlesProps) {
  if (content.isLoading) return <Skeleton cardHeights={[260, 80, 80, 80]} />;
  if (content.value === null) {
    return (
      <ErrorState
        icon="cloud-off-outline"
        title="No articles saved yet"
        message={`${describeError(content.error)} Once loaded, articles can be read offline.`}
        onRetry={content.refresh}
      />
    );
  }
  if (topic) {
    return (
      <EmptyState
        icon="book-open-page-variant-outline"
        title={`Nothing on ${TOPICS[topic].name.toLowerCase()} yet`}
        message="Another topic may have something for you."
        action={{ label: 'Show all articles', onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title="Nothing to read yet"
      message="New articles will appear here."
      action={{ label: 'Check again', onPress: content.refresh }}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.gap },
});
