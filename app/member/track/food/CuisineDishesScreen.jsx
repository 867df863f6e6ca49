import DishRow from './components/DishRow';
import { listCardDishes } from './dishChoices';
import { useCuisineCardsQuery } from './useDishQueries';
import { MEAL_LABELS } from '../../../../domain/food';
import EmptyState from '../../../../src/components/EmptyState';
import PagedList from '../../../../src/components/PagedList';
import Screen from '../../../../src/components/Screen';

export default function CuisineDishesScreen({ route }) {
  const { cardId, meal } = route.params;
  const query = useCuisineCardsQuery();
  // The card is undefined when it was archived after this screen opened.
  const card = query.data?.items.find(({ id }) => id === cardId);

  return (
    <Screen
      title={card?.name ?? 'Dishes'}
      subtitle={MEAL_LABELS[meal]}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        items={card ? listCardDishes(card) : []}
        emptyState={
          <EmptyState
            icon="restaurant"
            tone="success"
            title="No dishes here at the moment"
            message="Go back and try another cuisine."
          />
        }
        renderItem={(dish) => <DishRow dish={dish} meal={meal} />}
      />
    </Screen>
  );
}
