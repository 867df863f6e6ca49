import { useForm, useWatch } from 'react-hook-form';

import { getBiometricUnit } from '../../../../domain/biometrics';
import { parseDecimal } from '../../../../domain/numbers';
import { findUrgentAdvice } from '../../../../domain/urgentReadings';
import Card from '../../../../src/components/Card';
import ChipSelect from '../../../../src/components/ChipSelect';
import DeleteButton from '../../../../src/components/DeleteButton';
import FormInstantField from '../../../../src/components/form/FormInstantField';
import Screen from '../../../../src/components/Screen';
import SubmitButton from '../../../../src/components/SubmitButton';
import { useServices } from '../../../../src/context/ServicesContext';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../../src/hooks/useDiscardConfirmation';
import { openTab } from '../../openTab';
import AdviceCard from './components/AdviceCard';
import ReadingFields from './components/ReadingFields';
import {
  buildDefaultValues,
  findAdviceForEntry,
  findReadingError,
  parseReading,
} from './readingForm';
import { TYPE_OPTIONS } from './typeOptions';
import { useReadingDialogs } from './useReadingDialogs';
import { useReadingRequests } from './useReadingRequests';
import { useWeightConfirmation } from './useWeightConfirmation';

/**
 * Route params: `reading` to correct it, or the initial `type` of a new one. With returnsToTrack,
 * saving shows the saved type's list.
 */
export default function BiometricFormScreen({ navigation, route }) {
  const {
    reading: storedReading,
    type: initialType = 'weight_kg',
    returnsToTrack,
  } = route.params ?? {};
  const { clock } = useServices();
  const { units } = useAccount();
  const { clearErrors, control, formState, handleSubmit, setError, setValue } = useForm({
    defaultValues: buildDefaultValues({
      storedReading,
      type: initialType,
      units,
      now: clock.now(),
    }),
  });
  const type = useWatch({ control, name: 'type' });
  const { dirtyFields } = formState;
  const closeScreen = useDiscardConfirmation(
    Boolean(dirtyFields.value || dirtyFields.diastolic || dirtyFields.measuredAt),
  );
  const { resolveUnit, showUrgentAdvice } = useReadingDialogs();
  const confirmWeight = useWeightConfirmation(storedReading?.id);
  const { saveReading, deleteReading } = useReadingRequests(storedReading);
  const showSavedType = () =>
    openTab(navigation, 'Track', { segment: 'biometrics', biometricType: type });
  const save = useApiMutation(saveReading, {
    hasInlineError: true,
    successMessage: 'Reading saved',
    onSuccess: () => closeScreen({ navigate: returnsToTrack ? showSavedType : undefined }),
  });
  const storedAdvice = storedReading && findUrgentAdvice(storedReading);

  async function submitForm(formValues) {
    const unit = await resolveUnit(
      type,
      parseDecimal(formValues.value),
      getBiometricUnit(type, formValues.units),
    );
    if (!unit) {
      return;
    }
    const reading = parseReading(formValues, unit, storedReading);
    const advice = findAdviceForEntry(reading);
    if (advice) {
      // Not awaited: the advice shows whether the reading is then refused, saved or fails to save.
      showUrgentAdvice(advice);
    }
    const error = findReadingError(reading, unit);
    if (error) {
      setError(error.fieldName, { message: error.message });
    } else if (type !== 'weight_kg' || (await confirmWeight(reading.value, unit))) {
      await save.mutate({ reading, unit });
    }
  }

  return (
    <Screen
      title={storedReading ? 'Edit reading' : 'Add a reading'}
      headerAction={
        storedReading && (
          <DeleteButton
            recordName="reading"
            deleteRecord={deleteReading}
            onDeleted={() => closeScreen()}
          />
        )
      }
      footer={<SubmitButton mutation={save} onPress={handleSubmit(submitForm)} />}
    >
      {!storedReading && (
        <ChipSelect
          label="Measurement"
          options={TYPE_OPTIONS}
          value={type}
          onChange={(selectedType) => {
            setValue('type', selectedType);
            clearErrors();
          }}
          isScrollable
        />
      )}
      <Card>
        <ReadingFields control={control} type={type} autoFocus={!storedReading} />
      </Card>
      <Card>
        <FormInstantField control={control} name="measuredAt" />
      </Card>
      {storedAdvice && <AdviceCard advice={storedAdvice} />}
    </Screen>
  );
}
