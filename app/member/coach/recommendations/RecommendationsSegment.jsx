import RecommendationRow from './RecommendationRow';
import EmptyState from '../../../../src/components/EmptyState';
import PagedList from '../../../../src/components/PagedList';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { usePagedQuery } from '../../../../src/hooks/usePagedQuery';

/** The optional header scrolls with the list. */
export default function RecommendationsSegment({ Layout, header }) {
  const { api } = useServices();
  const { memberId, isOwner } = useViewedMember();
  const query = usePagedQuery(['recommendations', memberId], (page) =>
    api.recommendations.listRecommendations({ memberId, ...page }),
  );
  const emptyMessage = `Ideas from ${isOwner ? 'your coach' : 'you'} and from the nutrition questionnaire will appear here.`;

  return (
    <Layout query={query}>
      <PagedList
        query={query}
        header={header}
        emptyState={
          <EmptyState icon="bulb" title="No recommendations yet" message={emptyMessage} />
        }
        renderItem={(recommendation) => <RecommendationRow recommendation={recommendation} />}
      />
    </Layout>
  );
}
