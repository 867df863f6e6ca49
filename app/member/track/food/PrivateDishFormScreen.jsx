import { useForm } from 'react-hook-form';

import { markAsPrivate } from './dishChoices';
import {
  buildDefaultValues,
  parsePrivateDish,
  validateFigure,
  validateName,
} from './privateDishForm';
import {
  DISH_FIGURES,
  MAX_DISH_NAME_LENGTH,
  MAX_PRIVATE_DISH_COUNT,
} from '../../../../domain/food';
import Card from '../../../../src/components/Card';
import Columns from '../../../../src/components/Columns';
import FormTextField from '../../../../src/components/form/FormTextField';
import Screen from '../../../../src/components/Screen';
import Section from '../../../../src/components/Section';
import SubmitButton from '../../../../src/components/SubmitButton';
import Text from '../../../../src/components/Text';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../../src/hooks/useDiscardConfirmation';
import { useRecordId } from '../../../../src/hooks/useRecordId';

const MESSAGES_BY_CODE = {
  private_dish_limit: `You can keep up to ${MAX_PRIVATE_DISH_COUNT} dishes. Delete one to make room.`,
};

function FigureField({ control, name }) {
  const { label, unitSymbol } = DISH_FIGURES[name];

  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      suffix={unitSymbol}
      inputMode="decimal"
      validate={(text) => validateFigure(name, text)}
    />
  );
}

/** Route params: the dish's initial `name`, and the `meal` for the Portion Tool that follows. */
export default function PrivateDishFormScreen({ navigation, route }) {
  const { meal, name } = route.params;
  const { api } = useServices();
  const id = useRecordId();
  const { control, formState, handleSubmit } = useForm({ defaultValues: buildDefaultValues(name) });
  const closeScreen = useDiscardConfirmation(formState.isDirty);
  const openPortionTool = (dish) =>
    navigation.replace('PortionTool', { dish: markAsPrivate(dish), meal });
  const save = useApiMutation(api.dishes.savePrivateDish, {
    hasInlineError: true,
    messagesByCode: MESSAGES_BY_CODE,
    successMessage: 'Added to your dishes',
    onSuccess: (dish) => closeScreen({ navigate: () => openPortionTool(dish) }),
  });
  const submitForm = (formValues) => save.mutate({ id, ...parsePrivateDish(formValues) });

  return (
    <Screen
      title="Your own dish"
      footer={
        <SubmitButton
          mutation={save}
          label="Save and choose a portion"
          onPress={handleSubmit(submitForm)}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          maxLength={MAX_DISH_NAME_LENGTH}
          autoCapitalize="sentences"
          validate={validateName}
        />
      </Card>
      <Section title="In one serving">
        <Card>
          <Text variant="secondary">Only calories are needed. The rest is optional.</Text>
          <Columns>
            <FigureField control={control} name="kcalPerServing" />
            <FigureField control={control} name="servingGrams" />
          </Columns>
          <Columns>
            <FigureField control={control} name="proteinGrams" />
            <FigureField control={control} name="carbohydrateGrams" />
          </Columns>
          <Columns>
            <FigureField control={control} name="fibreGrams" />
            <FigureField control={control} name="sodiumMilligrams" />
          </Columns>
          <Text variant="secondary">If the label lists salt, 1 g of salt is 400 mg of sodium.</Text>
        </Card>
      </Section>
    </Screen>
  );
}
