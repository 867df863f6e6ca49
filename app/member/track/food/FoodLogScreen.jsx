import { useState } from 'react';

import CuisineGrid from './components/CuisineGrid';
import DishSearchResults from './components/DishSearchResults';
import MealSelect from './components/MealSelect';
import RecentDishes from './components/RecentDishes';
import { listCardDishes, markAsPrivate } from './dishChoices';
import {
  useCuisineCardsQuery,
  usePrivateDishesQuery,
  useRecentDishesQuery,
} from './useDishQueries';
import { getDefaultMeal } from '../../../../domain/food';
import SearchField from '../../../../src/components/form/SearchField';
import QueryContent from '../../../../src/components/QueryContent';
import Screen from '../../../../src/components/Screen';
import { useServices } from '../../../../src/context/ServicesContext';

export default function FoodLogScreen() {
  const { clock } = useServices();
  const [meal, setMeal] = useState(() => getDefaultMeal(clock.now().getHours()));
  const [searchText, setSearchText] = useState('');
  const cardsQuery = useCuisineCardsQuery();
  const privateDishes = usePrivateDishesQuery().data?.items ?? [];
  const recentDishes = useRecentDishesQuery().data?.items ?? [];

  function renderChoices({ items: cards }) {
    const dishes = [...privateDishes.map(markAsPrivate), ...cards.flatMap(listCardDishes)];
    if (searchText) {
      return (
        <DishSearchResults searchText={searchText} cards={cards} dishes={dishes} meal={meal} />
      );
    }
    return (
      <>
        <RecentDishes recentDishes={recentDishes} availableDishes={dishes} meal={meal} />
        <CuisineGrid cards={cards} meal={meal} />
      </>
    );
  }

  return (
    <Screen title="Log food" subtitle="Today" query={cardsQuery}>
      <MealSelect value={meal} onChange={setMeal} />
      <SearchField label="Search cuisines and dishes" onSearch={setSearchText} />
      <QueryContent query={cardsQuery}>{renderChoices}</QueryContent>
    </Screen>
  );
}
