import { useForm, useWatch } from 'react-hook-form';

import ReportFileCard from './components/ReportFileCard';
import ReportValues from './components/ReportValues';
import { useLabResultsQuery } from './useLabResultsQuery';
import Card from '../../../../src/components/Card';
import DeleteButton from '../../../../src/components/DeleteButton';
import FormDateField from '../../../../src/components/form/FormDateField';
import MemberScreen from '../../../../src/components/MemberScreen';
import SubmitButton from '../../../../src/components/SubmitButton';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../../src/hooks/useDiscardConfirmation';

/** Route param: `report`, an uploaded LabResult. Its owner corrects or deletes it; a coach reviews it. */
export default function LabReportScreen({ route }) {
  const { report } = route.params;
  const { api } = useServices();
  const { memberId, isOwner } = useViewedMember();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { takenAt: report.takenAt },
  });
  const takenAt = useWatch({ control, name: 'takenAt' });
  const query = useLabResultsQuery(takenAt);
  const closeScreen = useDiscardConfirmation(formState.isDirty);
  const mutationOptions = { hasInlineError: true, onSuccess: () => closeScreen() };
  const save = useApiMutation((changes) => api.labs.updateResult(report.id, changes), {
    ...mutationOptions,
    successMessage: 'Date saved',
  });
  const review = useApiMutation(() => api.labs.reviewResult(report.id, { memberId }), {
    ...mutationOptions,
    successMessage: 'Marked as reviewed',
  });
  const saveButton = formState.isDirty && (
    <SubmitButton mutation={save} onPress={handleSubmit(save.mutate)} />
  );
  const reviewButton = report.status === 'uploaded' && (
    <SubmitButton label="Mark as reviewed" mutation={review} onPress={review.mutate} />
  );

  return (
    <MemberScreen
      title="Lab report"
      query={query}
      headerAction={
        isOwner && (
          <DeleteButton
            recordName="report"
            deleteRecord={() => api.labs.deleteResult(report.id)}
            onDeleted={() => closeScreen()}
          />
        )
      }
      footer={isOwner ? saveButton : reviewButton}
    >
      <ReportFileCard report={report} />
      {isOwner && (
        <Card>
          <FormDateField control={control} name="takenAt" label="Test date" />
        </Card>
      )}
      <ReportValues query={query} takenAt={takenAt} />
    </MemberScreen>
  );
}
