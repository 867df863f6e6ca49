import ArticleCard from './ArticleCard';
import { findNextSuggestion } from '../../../../domain/articleRanking';
import Section from '../../../../src/components/Section';
import { useArticlesQuery } from '../useArticlesQuery';

export default function NextArticle({ currentArticleId }) {
  const rankedArticles = useArticlesQuery().data?.items ?? [];
  const article = findNextSuggestion(rankedArticles, currentArticleId);

  if (!article) {
    return null;
  }
  return (
    <Section title="Read next">
      <ArticleCard article={article} />
    </Section>
  );
}
