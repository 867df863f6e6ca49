import { useNavigation, useRoute } from '@react-navigation/native';

import ChipSelect from '../../../../src/components/ChipSelect';
import PagedList from '../../../../src/components/PagedList';
import DoctorAdviceNotice from '../components/DoctorAdviceNotice';
import NoEntries from '../components/NoEntries';
import BiometricChartCard from './components/BiometricChartCard';
import ReadingRow from './components/ReadingRow';
import { TYPE_OPTIONS } from './typeOptions';
import { useReadingsQuery } from './useReadingsQuery';

export default function BiometricsSegment({ Layout }) {
  const navigation = useNavigation();
  const { biometricType: type = 'weight_kg' } = useRoute().params;
  const query = useReadingsQuery(type);

  return (
    <Layout
      query={query}
      onAdd={() => navigation.navigate('BiometricForm', { type, returnsToTrack: true })}
    >
      <PagedList
        query={query}
        header={
          <>
            <ChipSelect
              label="Measurement"
              options={TYPE_OPTIONS}
              value={type}
              onChange={(biometricType) => navigation.setParams({ biometricType })}
              isScrollable
            />
            <DoctorAdviceNotice reading={query.data?.items[0]} />
            <BiometricChartCard type={type} />
          </>
        }
        emptyState={<NoEntries icon="pulse" />}
        renderItem={(reading) => <ReadingRow reading={reading} />}
      />
    </Layout>
  );
}
