import { MINUTE_MS } from '../../../domain/dates';
import { useServices } from '../../../src/context/ServicesContext';
import { usePagedQuery } from '../../../src/hooks/usePagedQuery';
import { evictMembers } from '../evictMembers';

/** Each response also evicts the cached records of members who are no longer assigned. */
export function useMemberListQuery({ filter, searchText, isEnabled }) {
  const services = useServices();

  async function fetchPage(page) {
    const { assignedMemberIds, ...list } = await services.api.memberList.listMembers({
      filter,
      q: searchText,
      ...page,
    });
    await evictMembers(services, (memberId) => !assignedMemberIds.includes(memberId));
    return list;
  }

  return usePagedQuery(['memberList', { filter, searchText }], fetchPage, {
    isEnabled,
    pollIntervalMs: MINUTE_MS,
    isTransient: searchText !== '',
  });
}
