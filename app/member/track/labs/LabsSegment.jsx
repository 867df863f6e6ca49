import { useNavigation } from '@react-navigation/native';

import PagedList from '../../../../src/components/PagedList';
import NoEntries from '../components/NoEntries';
import LabChart from './components/LabChart';
import LabResultRow from './components/LabResultRow';
import { useLabResultsQuery } from './useLabResultsQuery';

export default function LabsSegment({ Layout }) {
  const navigation = useNavigation();
  const query = useLabResultsQuery();

  return (
    <Layout query={query} onAdd={() => navigation.navigate('LabResult')}>
      <PagedList
        query={query}
        header={<LabChart />}
        emptyState={<NoEntries icon="flask" />}
        renderItem={(labResult) => <LabResultRow labResult={labResult} />}
      />
    </Layout>
  );
}
