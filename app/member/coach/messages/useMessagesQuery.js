import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { usePagedQuery } from '../../../../src/hooks/usePagedQuery';

const POLL_INTERVAL_MS = 30_000;

export function useMessagesQuery() {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  return usePagedQuery(
    ['messages', memberId],
    (page) => api.messages.listMessages({ memberId, ...page }),
    { pollIntervalMs: POLL_INTERVAL_MS },
  );
}
