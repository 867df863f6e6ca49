import { useServices } from '../../../src/context/ServicesContext';
import { usePagedQuery } from '../../../src/hooks/usePagedQuery';

export function useSavedRepliesQuery() {
  const { api } = useServices();
  return usePagedQuery(['savedReplies'], api.savedReplies.listReplies);
}
