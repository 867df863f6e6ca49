import { useServices } from '../../../src/context/ServicesContext';
import { useApiQuery } from '../../../src/hooks/useApiQuery';

export function useArticlesQuery({
  pillar = null,
  condition = null,
  scoreFactor = null,
  q = '',
} = {}) {
  const { api } = useServices();
  const filters = { pillar, condition, scoreFactor, q };
  return useApiQuery(['articles', filters], () => api.articles.listArticles(filters), {
    isTransient: q !== '',
  });
}
