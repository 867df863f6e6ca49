import { useServices } from '../../../src/context/ServicesContext';
import { useApiQuery } from '../../../src/hooks/useApiQuery';
import { evictMembers } from '../evictMembers';

const POLL_INTERVAL_MS = 30_000;

/** A 404 means that the member is no longer assigned, and evicts all of their cached records. */
export function useMemberQuery(memberId) {
  const services = useServices();

  async function fetchMember() {
    try {
      return await services.api.memberList.getMember(memberId);
    } catch (error) {
      if (error.status === 404) {
        await evictMembers(services, (id) => id === memberId);
      }
      throw error;
    }
  }

  return useApiQuery(['member', memberId], fetchMember, { pollIntervalMs: POLL_INTERVAL_MS });
}
