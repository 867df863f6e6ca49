import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { usePagedQuery } from '../../../../src/hooks/usePagedQuery';

/** Queries the viewed member's results: all of them, or those of the date takenAt. */
export function useLabResultsQuery(takenAt) {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  return usePagedQuery(['labResults', takenAt, memberId], (page) =>
    api.labs.listResults({ takenAt, memberId, ...page }),
  );
}
