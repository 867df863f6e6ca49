import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { usePagedQuery } from '../../../../src/hooks/usePagedQuery';

export function useReadingsQuery(type) {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  return usePagedQuery(['biometrics', type, memberId], (page) =>
    api.biometrics.listReadings({ type, memberId, ...page }),
  );
}
