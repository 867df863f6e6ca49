import { MINUTE_MS } from '../../../../domain/dates';
import { MAX_PRIVATE_DISH_COUNT } from '../../../../domain/food';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';

export function useCuisineCardsQuery() {
  const { api } = useServices();
  // The response holds every dish, so the screens of one food entry share a single fetch.
  return useApiQuery(['cuisineCards'], api.dishes.listCuisineCards, { staleTimeMs: MINUTE_MS });
}

export function usePrivateDishesQuery() {
  const { api } = useServices();
  return useApiQuery(['privateDishes'], () =>
    api.dishes.listPrivateDishes({ limit: MAX_PRIVATE_DISH_COUNT }),
  );
}

export function useRecentDishesQuery() {
  const { api } = useServices();
  return useApiQuery(['recentDishes'], api.foodEntries.listRecentDishes);
}
