import { useNavigation } from '@react-navigation/native';

import AddDishButton from './AddDishButton';
import DishRow from './DishRow';
import EmptyState from '../../../../../src/components/EmptyState';
import ListRow from '../../../../../src/components/ListRow';
import RowGroup from '../../../../../src/components/RowGroup';
import Section from '../../../../../src/components/Section';
import Text from '../../../../../src/components/Text';
import { formatCount } from '../../../../../src/utils/textFormat';
import { searchByName } from '../searchByName';

export default function DishSearchResults({ searchText, cards, dishes, meal }) {
  const navigation = useNavigation();
  const matchingCards = searchByName(cards, searchText);
  const matchingDishes = searchByName(dishes, searchText);

  return (
    <>
      {matchingCards.length > 0 && (
        <Section title="Cuisines">
          <RowGroup>
            {matchingCards.map((card) => (
              <ListRow
                key={card.id}
                title={card.name}
                subtitle={formatCount(card.dishes.length, 'dish', 'dishes')}
                leading={
                  <Text aria-hidden variant="title">
                    {card.emoji}
                  </Text>
                }
                onPress={() => navigation.navigate('CuisineDishes', { cardId: card.id, meal })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {matchingDishes.length > 0 && (
        <Section title="Dishes">
          <RowGroup>
            {matchingDishes.map((dish) => (
              <DishRow key={dish.id} dish={dish} meal={meal} />
            ))}
          </RowGroup>
        </Section>
      )}
      {matchingCards.length === 0 && matchingDishes.length === 0 && (
        <EmptyState
          icon="search"
          title="No dishes found"
          message="Try a single word, or add it as your own dish."
        />
      )}
      <AddDishButton meal={meal} name={searchText} variant="secondary" />
    </>
  );
}
