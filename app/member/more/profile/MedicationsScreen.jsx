import Screen from '../../../../src/components/Screen';
import MedicationEditor from '../../../onboarding/medications/MedicationEditor';
import { useMedicationsQuery } from '../../../onboarding/medications/useMedicationsQuery';

export default function MedicationsScreen() {
  const query = useMedicationsQuery();

  return (
    <Screen title="Medications" query={query} isScrollable={false}>
      <MedicationEditor query={query} />
    </Screen>
  );
}
