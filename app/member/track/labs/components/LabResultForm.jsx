import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import LabResultFields from './LabResultFields';
import { findScoredTest } from '../../../../../domain/labs';
import Card from '../../../../../src/components/Card';
import ChipSelect from '../../../../../src/components/ChipSelect';
import DeleteButton from '../../../../../src/components/DeleteButton';
import FormDateField from '../../../../../src/components/form/FormDateField';
import ListRow from '../../../../../src/components/ListRow';
import MemberScreen from '../../../../../src/components/MemberScreen';
import RowGroup from '../../../../../src/components/RowGroup';
import Section from '../../../../../src/components/Section';
import SubmitButton from '../../../../../src/components/SubmitButton';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../../../src/hooks/useDiscardConfirmation';
import { COMMON_TESTS, OTHER_TEST, suggestUnit } from '../commonTests';
import { buildDefaultValues, parseLabResult } from '../labResultForm';
import { useLabResultRequests } from '../useLabResultRequests';
import { useScoredResultCheck } from '../useScoredResultCheck';

const TEST_OPTIONS = [...COMMON_TESTS, OTHER_TEST].map((test) => ({ value: test, label: test }));

/** Corrects storedResult or, without one, adds a result whose date starts as takenAt. */
export default function LabResultForm({ title, storedResult, takenAt }) {
  const navigation = useNavigation();
  const { member, isOwner } = useViewedMember();
  const { clearErrors, control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    defaultValues: buildDefaultValues({ storedResult, units: member.units, takenAt }),
  });
  const testChoice = useWatch({ control, name: 'testChoice' });
  const { dirtyFields, isDirty } = formState;
  const hasEntry = Boolean(dirtyFields.value || dirtyFields.otherTest || dirtyFields.takenAt);
  const closeScreen = useDiscardConfirmation(storedResult ? isDirty : hasEntry);
  const checkScoredResult = useScoredResultCheck((message) => setError('value', { message }));
  const { saveResult, deleteResult } = useLabResultRequests(storedResult);
  const save = useApiMutation(saveResult, {
    hasInlineError: true,
    successMessage: 'Result saved',
    onSuccess: () => closeScreen(),
  });
  const canUpload = isOwner && !storedResult;

  function selectTest(test) {
    setValue('testChoice', test, { shouldDirty: true });
    setValue('unitText', suggestUnit(test, getValues('unitText')));
    clearErrors();
  }

  async function submitForm(formValues) {
    const labResult = parseLabResult(formValues);
    const scoredTest = findScoredTest(labResult.test);
    if (!scoredTest) {
      await save.mutate(labResult);
      return;
    }
    const unit = await checkScoredResult(scoredTest, labResult.value, formValues.units);
    if (unit) {
      await save.mutate({ ...labResult, unit: unit.symbol });
    }
  }

  return (
    <MemberScreen
      title={title}
      headerAction={
        isOwner &&
        storedResult && (
          <DeleteButton
            recordName="result"
            deleteRecord={deleteResult}
            onDeleted={() => closeScreen()}
          />
        )
      }
      footer={<SubmitButton mutation={save} onPress={handleSubmit(submitForm)} />}
    >
      {canUpload && (
        <RowGroup>
          <ListRow
            icon="document-attach"
            tone="accent"
            title="Upload a PDF report"
            subtitle="For your coach to review"
            onPress={() => navigation.replace('LabUpload')}
          />
        </RowGroup>
      )}
      <Section title={canUpload ? 'Or type in a result' : 'Test'}>
        <ChipSelect
          label="Test"
          options={TEST_OPTIONS}
          value={testChoice}
          onChange={selectTest}
          isScrollable={Boolean(storedResult)}
        />
      </Section>
      <Card>
        <LabResultFields control={control} />
        <FormDateField control={control} name="takenAt" label="Test date" />
      </Card>
    </MemberScreen>
  );
}
