import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { formatByline, getPrimaryTopic } from '../../domain/articles';
import type { Article } from '../../domain/articles';
import { spacing } from '../../theme';
import { TopicArtwork, TopicTile } from './TopicArtwork';

interface Props {
  article: Article;
}

function useOpenArticle(article: Article): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Article', { articleId: article.id });
}

export const FeaturedArticleCard = memo(function FeaturedArticleCard({ article }: Props) {
  return (
    <Card onPress={useOpenArticle(article)} style={styles.featuredCard}>
      <TopicArtwork topic={getPrimaryTopic(article)} />
      <View style={styles.featuredTexts}>
        <Text variant="caption" color="textSecondary">
          {formatByline(article)}
        </Text>
        <Text variant="heading">{article.title}</Text>
        <Text color="textSecondary">{article.summary}</Text>
      </View>
    </Card>
  );
});

export const ArticleCard = memo(function ArticleCard({ article }: Props) {
  const { isLargeText } = useTheme();
  return (
    <LinkCard
      leading={isLargeText ? null : <TopicTile topic={getPrimaryTopic(article)} />}
      title={article.title}
      subtitle={formatByline(article)}
      hasChevron={false}
      onPress={useOpenArticle(article)}
    />
  );
});

const styles = StyleSheet.create({
  featuredCard: { padding: 0, gap: 0, overflow: 'hidden' },
  featuredTexts: { gap: 3, padding: spacing.card, paddingTop: 14 },
});
