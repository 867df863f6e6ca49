import { useServices } from '../../../src/context/ServicesContext';
import { useViewedMember } from '../../../src/context/ViewedMemberContext';
import { useApiQuery } from '../../../src/hooks/useApiQuery';

/** The query's data is the viewed member's latest AssessmentResponse of kind, or null. */
export function useLatestResponseQuery(kind) {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  return useApiQuery(['latestAssessmentResponse', kind, memberId], async () => {
    const { items } = await api.assessments.listResponses({ kind, memberId, limit: 1 });
    return items[0] ?? null;
  });
}
