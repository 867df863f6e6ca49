import { isUnexpectedWeightChange } from '../../../../domain/biometrics';
import { formatStoredValue } from '../../../../domain/units';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';
import { useFeedback } from '../../../../src/hooks/useFeedback';

/** Returns confirmWeight(weightKg, unit), which asks about a weight far from the last one. */
export function useWeightConfirmation(editedReadingId) {
  const { api } = useServices();
  const { confirmAction } = useFeedback();
  const query = useApiQuery(['latestWeights'], () =>
    api.biometrics.listReadings({ type: 'weight_kg', limit: 2 }),
  );
  const lastWeight = query.data?.items.find((reading) => reading.id !== editedReadingId);

  return async function confirmWeight(weightKg, unit) {
    if (!lastWeight || !isUnexpectedWeightChange(lastWeight.value, weightKg)) {
      return true;
    }
    return confirmAction({
      title: 'Is that right?',
      message: `${formatStoredValue(weightKg, unit)} is quite different from your last weight, ${formatStoredValue(lastWeight.value, unit)}.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Change it',
    });
  };
}
