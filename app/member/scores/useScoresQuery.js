import { useServices } from '../../../src/context/ServicesContext';
import { useViewedMember } from '../../../src/context/ViewedMemberContext';
import { useApiQuery } from '../../../src/hooks/useApiQuery';

export function useScoresQuery() {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  return useApiQuery(['scores', memberId], () => api.scores.getCurrentScores({ memberId }));
}
