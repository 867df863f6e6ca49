import { useNavigation } from '@react-navigation/native';

import LabResultRow from './LabResultRow';
import Button from '../../../../../src/components/Button';
import QueryContent from '../../../../../src/components/QueryContent';
import RowGroup from '../../../../../src/components/RowGroup';
import Section from '../../../../../src/components/Section';
import Text from '../../../../../src/components/Text';
import { useIsOnline } from '../../../../../src/hooks/useDeviceState';

function renderValues({ items }) {
  const typedResults = items.filter((labResult) => !labResult.fileId);
  if (typedResults.length === 0) {
    return (
      <Text variant="secondary">None yet. Type in the results to see them in the charts.</Text>
    );
  }
  return (
    <RowGroup>
      {typedResults.map((labResult) => (
        <LabResultRow key={labResult.id} labResult={labResult} />
      ))}
    </RowGroup>
  );
}

/** query holds the results of the date takenAt. */
export default function ReportValues({ query, takenAt }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Section title="Results from this date">
      <QueryContent query={query} skeletonCardCount={1}>
        {renderValues}
      </QueryContent>
      <Button
        label="Add a result"
        icon="add"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('LabResult', { takenAt })}
      />
    </Section>
  );
}
