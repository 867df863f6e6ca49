import { MAX_PAGE_SIZE } from '../../../../domain/lists';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';

/** `data` is the viewed member's enrolments, newest first. */
export function useEnrolmentsQuery() {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  return useApiQuery(['enrolments', memberId], async () => {
    const { items } = await api.enrolments.listEnrolments({ memberId, limit: MAX_PAGE_SIZE });
    return items;
  });
}
