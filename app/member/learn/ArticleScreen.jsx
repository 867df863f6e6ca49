import { formatReadingTime, getArticleTopic } from './articleDisplay';
import ArticleBody from './components/ArticleBody';
import ArticleCover from './components/ArticleCover';
import NextArticle from './components/NextArticle';
import Button from '../../../src/components/Button';
import Card from '../../../src/components/Card';
import EmptyState from '../../../src/components/EmptyState';
import Notice from '../../../src/components/Notice';
import QueryContent from '../../../src/components/QueryContent';
import Screen from '../../../src/components/Screen';
import Text from '../../../src/components/Text';
import { useServices } from '../../../src/context/ServicesContext';
import { useApiQuery } from '../../../src/hooks/useApiQuery';
import { openTab } from '../openTab';

function ArticleContent({ article }) {
  return (
    <>
      <Card hasPadding={false}>
        <ArticleCover article={article} />
      </Card>
      <Text variant="title" role="heading">
        {article.title}
      </Text>
      <ArticleBody markdown={article.bodyMarkdown} />
      <Notice message="This is general information. For advice about your own health, ask your doctor or nurse." />
      <NextArticle currentArticleId={article.id} />
    </>
  );
}

export default function ArticleScreen({ navigation, route }) {
  const { articleId } = route.params;
  const { api } = useServices();
  const query = useApiQuery(['article', articleId], () => api.articles.getArticle(articleId));

  return (
    <Screen
      // The next article replaces this one in the same route, and must start at the top.
      key={articleId}
      title={query.data ? getArticleTopic(query.data).label : 'Article'}
      subtitle={query.data && formatReadingTime(query.data)}
      query={query}
    >
      {query.error?.code === 'not_found' ? (
        <EmptyState icon="book" title="This article is no longer available">
          <Button label="See all articles" onPress={() => openTab(navigation, 'Learn')} />
        </EmptyState>
      ) : (
        <QueryContent query={query}>
          {(article) => <ArticleContent article={article} />}
        </QueryContent>
      )}
    </Screen>
  );
}
