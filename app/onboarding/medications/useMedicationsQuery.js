import { useServices } from '../../../src/context/ServicesContext';
import { useViewedMember } from '../../../src/context/ViewedMemberContext';
import { usePagedQuery } from '../../../src/hooks/usePagedQuery';

export function useMedicationsQuery() {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  return usePagedQuery(['medications', memberId], (page) =>
    api.medications.listMedications({ memberId, ...page }),
  );
}
