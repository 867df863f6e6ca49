import { SCORE_FACTOR_NAMES } from './articleDisplay';
import ArticleCard from './components/ArticleCard';
import { useArticlesQuery } from './useArticlesQuery';
import { isExplainedByPregnancy } from '../../../domain/articleRanking';
import Button from '../../../src/components/Button';
import EmptyState from '../../../src/components/EmptyState';
import Notice from '../../../src/components/Notice';
import PagedList from '../../../src/components/PagedList';
import Screen from '../../../src/components/Screen';
import { useAccount } from '../../../src/hooks/useAccount';
import { openTab } from '../openTab';

export default function FactorArticlesScreen({ navigation, route }) {
  const { scoreFactor } = route.params;
  const isPregnancyList = isExplainedByPregnancy(scoreFactor, useAccount());
  const query = useArticlesQuery({ scoreFactor });

  return (
    <Screen
      title={
        isPregnancyList
          ? 'Keeping well in pregnancy'
          : `Help with ${SCORE_FACTOR_NAMES[scoreFactor]}`
      }
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        isGrouped={false}
        header={
          isPregnancyList ? (
            <Notice message="Your weight and waist are meant to change in pregnancy. Your midwife or doctor can tell you what is right for you." />
          ) : null
        }
        emptyState={
          <EmptyState icon="book" title="No articles on this yet">
            <Button
              label="See all articles"
              variant="secondary"
              onPress={() => openTab(navigation, 'Learn')}
            />
          </EmptyState>
        }
        renderItem={(article) => <ArticleCard article={article} isReasonShown={false} />}
      />
    </Screen>
  );
}
