import { useState } from 'react';

import ArticleCard from './components/ArticleCard';
import { useArticlesQuery } from './useArticlesQuery';
import { CONDITION_LABELS, CONDITIONS, PILLAR_LABELS, PILLARS } from '../../../domain/profile';
import ChipSelect from '../../../src/components/ChipSelect';
import EmptyState from '../../../src/components/EmptyState';
import SearchField from '../../../src/components/form/SearchField';
import PagedList from '../../../src/components/PagedList';
import Screen from '../../../src/components/Screen';
import { useAccount } from '../../../src/hooks/useAccount';

const PILLAR_OPTIONS = [
  { value: null, label: 'For you' },
  ...PILLARS.map((value) => ({ value, label: PILLAR_LABELS[value] })),
];

/** The member's own conditions come first, where they need no scrolling. */
function buildConditionOptions(member) {
  const conditions = [...new Set([...member.conditions, ...CONDITIONS])];
  return [
    { value: null, label: 'Any condition' },
    ...conditions.map((value) => ({ value, label: CONDITION_LABELS[value] })),
  ];
}

export default function LearnScreen() {
  const member = useAccount();
  const [pillar, setPillar] = useState(null);
  const [condition, setCondition] = useState(null);
  const [searchText, setSearchText] = useState('');
  const query = useArticlesQuery({ pillar, condition, q: searchText });
  const hasFilter = Boolean(pillar || condition || searchText);

  return (
    <Screen title="Learn" query={query} isScrollable={false}>
      <PagedList
        query={query}
        isGrouped={false}
        header={
          <>
            <SearchField label="Search articles" onSearch={setSearchText} />
            <ChipSelect
              label="Topic"
              options={PILLAR_OPTIONS}
              value={pillar}
              onChange={setPillar}
              isScrollable
            />
            <ChipSelect
              label="Condition"
              options={buildConditionOptions(member)}
              value={condition}
              onChange={setCondition}
              isScrollable
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="book"
            title="No articles for this filter"
            message="Try another topic or condition, or search with fewer words."
          />
        }
        renderItem={(article, index) => (
          <ArticleCard article={article} isFeatured={index === 0 && !hasFilter} />
        )}
      />
    </Screen>
  );
}
