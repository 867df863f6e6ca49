import { useServices } from '../../../src/context/ServicesContext';
import { useApiQuery } from '../../../src/hooks/useApiQuery';

/** filters holds any of pillar, condition, scoreFactor and q. A null filter is not sent. */
export function useArticlesQuery(filters) {
  const { api } = useServices();
  return useApiQuery(['articles', filters], () => api.articles.listArticles(filters), {
    isTransient: Boolean(filters.q),
  });
}
