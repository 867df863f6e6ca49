import { useApiQuery } from './useApiQuery';
import { useServices } from '../context/ServicesContext';
import { useViewedMember } from '../context/ViewedMemberContext';

/** Queries the viewed member's daily values of metric. options go to useApiQuery. */
export function useSeriesQuery(metric, dayCount, options) {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  return useApiQuery(
    ['series', metric, dayCount, memberId],
    () => api.series.getSeries(metric, { dayCount, memberId }),
    options,
  );
}
