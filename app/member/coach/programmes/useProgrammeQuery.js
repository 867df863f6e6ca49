import { useServices } from '../../../../src/context/ServicesContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';

export function useProgrammeQuery(programmeId) {
  const { api } = useServices();
  return useApiQuery(['programme', programmeId], () => api.programmes.getProgramme(programmeId));
}
