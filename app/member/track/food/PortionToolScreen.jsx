import { useController, useForm } from 'react-hook-form';

import MealSelect from './components/MealSelect';
import NutrientsCard from './components/NutrientsCard';
import PortionCard from './components/PortionCard';
import ServingsSelect from './components/ServingsSelect';
import { getLoggedDish } from './dishChoices';
import { MEAL_LABELS } from '../../../../domain/food';
import Card from '../../../../src/components/Card';
import DeleteButton from '../../../../src/components/DeleteButton';
import FormInstantField from '../../../../src/components/form/FormInstantField';
import Screen from '../../../../src/components/Screen';
import SubmitButton from '../../../../src/components/SubmitButton';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../../src/hooks/useDiscardConfirmation';
import { useRecordId } from '../../../../src/hooks/useRecordId';

/** Returns to the screen that opened FoodLog. */
function closeFoodLog(navigation) {
  const { routes } = navigation.getState();
  navigation.pop(routes.length - routes.findIndex(({ name }) => name === 'FoodLog'));
}

/** Deletes the entry that is being corrected, or else the dish if it is private. */
function DeleteAction({ storedEntry, dish, onDeleted }) {
  const { api } = useServices();

  if (storedEntry) {
    const deleteEntry = () => api.foodEntries.deleteEntry(storedEntry.id);
    return <DeleteButton recordName="entry" deleteRecord={deleteEntry} onDeleted={onDeleted} />;
  }
  if (dish.isPrivate) {
    const deleteDish = () => api.dishes.deletePrivateDish(dish.id);
    return <DeleteButton recordName="dish" deleteRecord={deleteDish} onDeleted={onDeleted} />;
  }
  return null;
}

/** Route params: `entry` to correct it, or a new entry's `dish`, `meal` and optional `servings`. */
export default function PortionToolScreen({ navigation, route }) {
  const { api, clock } = useServices();
  const storedEntry = route.params.entry;
  const dish = storedEntry ? getLoggedDish(storedEntry) : route.params.dish;
  const initialEntry = storedEntry ?? route.params;
  const id = useRecordId(storedEntry?.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      meal: initialEntry.meal,
      servings: initialEntry.servings ?? 1,
      loggedAt: initialEntry.loggedAt ?? clock.now().toISOString(),
    },
  });
  const { value: meal, onChange: setMeal } = useController({ control, name: 'meal' }).field;
  const { value: servings, onChange: setServings } = useController({
    control,
    name: 'servings',
  }).field;
  // Comparing the sizes of a dish that is not logged yet leaves nothing to lose.
  const closeScreen = useDiscardConfirmation(
    storedEntry ? formState.isDirty : Boolean(formState.dirtyFields.loggedAt),
  );
  const save = useApiMutation(api.foodEntries.saveEntry, {
    hasInlineError: true,
    successMessage: `${MEAL_LABELS[meal]} saved`,
    onSuccess: () =>
      closeScreen({ navigate: storedEntry ? undefined : () => closeFoodLog(navigation) }),
  });
  const submitForm = (formValues) => save.mutate({ id, dishId: dish.id, ...formValues });

  return (
    <Screen
      title={dish.name}
      subtitle={storedEntry ? 'Edit entry' : `${MEAL_LABELS[meal]} · ${dish.cuisineName}`}
      headerAction={
        <DeleteAction storedEntry={storedEntry} dish={dish} onDeleted={() => closeScreen()} />
      }
      footer={
        <SubmitButton
          mutation={save}
          label={meal === 'snack' ? 'Save as a snack' : `Save to ${meal}`}
          onPress={handleSubmit(submitForm)}
        />
      }
    >
      <PortionCard dish={dish} servings={servings} />
      <ServingsSelect dish={dish} value={servings} onChange={setServings} />
      <NutrientsCard dish={dish} servings={servings} />
      <MealSelect value={meal} onChange={setMeal} />
      <Card>
        <FormInstantField control={control} name="loggedAt" />
      </Card>
    </Screen>
  );
}
