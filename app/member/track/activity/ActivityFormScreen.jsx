import { useForm, useWatch } from 'react-hook-form';

import { buildDefaultValues, parseEntry, validateTotal } from './activityForm';
import { formatTotals } from './activityFormat';
import SyncedRecords from './components/SyncedRecords';
import { useManualEntry } from './useManualEntry';
import { findManualRecord } from '../../../../domain/activity';
import Card from '../../../../src/components/Card';
import DeleteButton from '../../../../src/components/DeleteButton';
import FormDateField from '../../../../src/components/form/FormDateField';
import FormTextField from '../../../../src/components/form/FormTextField';
import Notice from '../../../../src/components/Notice';
import Screen from '../../../../src/components/Screen';
import SubmitButton from '../../../../src/components/SubmitButton';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { useDiscardConfirmation } from '../../../../src/hooks/useDiscardConfirmation';

/** Route params: `day`, an item of the activity list, to correct it. */
export default function ActivityFormScreen({ route }) {
  const { day } = route.params ?? {};
  const storedRecord = findManualRecord(day);
  const { api } = useServices();
  const todayDate = useTodayDate();
  const { clearErrors, control, formState, handleSubmit } = useForm({
    defaultValues: buildDefaultValues(storedRecord, day?.date ?? todayDate),
  });
  const selectedDate = useWatch({ control, name: 'date' });
  const closeScreen = useDiscardConfirmation(formState.isDirty);
  const { baseRecord, syncedRecords, saveEntry } = useManualEntry(storedRecord, selectedDate);
  const save = useApiMutation(saveEntry, {
    hasInlineError: true,
    successMessage: 'Activity saved',
    onSuccess: () => closeScreen(),
  });
  const submitForm = (formValues) => save.mutate(parseEntry(formValues));

  function getFieldProps(name) {
    const validate = (text, formValues) => validateTotal(name, formValues, baseRecord);
    return { control, name, validate, inputMode: 'numeric', maxLength: 10 };
  }

  return (
    <Screen
      title={day ? 'Edit activity' : 'Add activity'}
      headerAction={
        storedRecord && (
          <DeleteButton
            recordName="entry"
            deleteRecord={() => api.activity.deleteRecord(storedRecord.id)}
            onDeleted={() => closeScreen()}
          />
        )
      }
      footer={<SubmitButton mutation={save} onPress={handleSubmit(submitForm)} />}
    >
      {day && <SyncedRecords day={day} />}
      {!day && syncedRecords.length > 0 && (
        <Notice
          message={`Your device has ${formatTotals(syncedRecords[0], ' and ')} for this day. Your own total counts only if it is higher.`}
        />
      )}
      {baseRecord && (
        <Notice
          message={`This will be added to the ${formatTotals(baseRecord, ' and ')} you have already entered for this day.`}
        />
      )}
      <Card>
        <FormTextField
          {...getFieldProps('exerciseMinutes')}
          label="Exercise minutes"
          suffix="min"
          hint="Anything that makes you breathe faster counts, such as a brisk walk."
        />
        <FormTextField
          {...getFieldProps('steps')}
          label="Steps"
          suffix="steps"
          onChange={() => clearErrors('exerciseMinutes')}
        />
        <FormDateField control={control} name="date" />
      </Card>
    </Screen>
  );
}
