import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatByline, getPrimaryTopic } from '../../domain/articles';
import type { Article } from '../../domain/articles';
import { useArticles } from '../../hooks/useContent';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { ArticleBody } from './ArticleBody';
import { RelatedArticles } from './RelatedArticles';
import { TopicArtwork } from './TopicArtwork';

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>) {
  const { articleId } = route.params;
  const { value: articles, isLoading } = useArticles();
  const article = articles?.find(({ id }) => id === articleId);
  return (
    <Screen scrollKey={articleId} header={<StackHeader />}>
      {article && <ArticleContent article={article} />}
      {isLoading && <Skeleton cardHeights={[140, 320]} />}
      {!article && !isLoading && (
        <EmptyState
          icon="book-open-page-variant-outline"
          title="This article isn’t here"
          message="It may have been taken down since you last looked."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

function ArticleContent({ article }: { article: Article }) {
  const topic = getPrimaryTopic(article);
  return (
    <>
      <Card style={styles.artwork}>
        <TopicArtwork topic={topic} />
      </Card>
      <View style={styles.article}>
        <View style={styles.titles}>
          <Text variant="captionStrong" color="textSecondary">
            {formatByline(article)}
          </Text>
          <Text variant="title" role="heading">
            {article.title}
          </Text>
          <Text variant="reading" color="textSecondary">
            {article.summary}
          </Text>
        </View>
        <ArticleBody markdown={article.body} />
      </View>
      <Card style={styles.sources}>
        <Text variant="subheading" role="heading">
          Sources
        </Text>
        <Text variant="caption" color="textSecondary" selectable>
          {article.sourceNote}
        </Text>
      </Card>
      <InlineMessage message="For reflection and general wellbeing. This is not medical advice." />
      <RelatedArticles topic={topic} excludedArticleId={article.id} />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { padding: 0, overflow: 'hidden' },
  article: { gap: 20, paddingHorizontal: 4, paddingTop: 6, paddingBottom: spacing.gap },
  titles: { gap: 6 },
  sources: { gap: spacing.tight },
});
