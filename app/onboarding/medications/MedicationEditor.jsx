import MedicationSearch from './MedicationSearch';
import DeleteButton from '../../../src/components/DeleteButton';
import EmptyState from '../../../src/components/EmptyState';
import ListRow from '../../../src/components/ListRow';
import PagedList from '../../../src/components/PagedList';
import Section from '../../../src/components/Section';
import { useServices } from '../../../src/context/ServicesContext';

function MedicationRow({ medication }) {
  const { api } = useServices();

  return (
    <ListRow
      title={medication.name}
      trailing={
        <DeleteButton
          recordName={`medication (${medication.name})`}
          deleteRecord={() => api.medications.deleteMedication(medication.id)}
        />
      }
    />
  );
}

/** The search box above the medications in query. Adding and deleting save at once. */
export default function MedicationEditor({ query, introduction }) {
  const addedRxcuis = query.data?.items.map(({ rxcui }) => rxcui) ?? [];

  return (
    <PagedList
      query={query}
      header={
        <>
          {introduction}
          <MedicationSearch addedRxcuis={addedRxcuis} />
          <Section title="Your medications" />
        </>
      }
      emptyState={
        <EmptyState
          icon="medkit"
          title="None added"
          message="Search for the name on the packet to add one."
        />
      }
      renderItem={(medication) => <MedicationRow medication={medication} />}
    />
  );
}
