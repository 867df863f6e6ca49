import { useState } from 'react';

import { listSyncedRecords } from '../../../../../domain/activity';
import DeleteButton from '../../../../../src/components/DeleteButton';
import ListRow from '../../../../../src/components/ListRow';
import RowGroup from '../../../../../src/components/RowGroup';
import Text from '../../../../../src/components/Text';
import { useServices } from '../../../../../src/context/ServicesContext';
import { describeSource, formatTotals } from '../activityFormat';

/** The records of day that came from a health platform, each of which can be deleted. */
export default function SyncedRecords({ day }) {
  const { api } = useServices();
  const [records, setRecords] = useState(listSyncedRecords(day));

  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        {records.map((record) => (
          <ListRow
            key={record.id}
            title={formatTotals(record)}
            subtitle={`From ${describeSource(record.source)}`}
            trailing={
              <DeleteButton
                recordName={`${describeSource(record.source)} entry`}
                deleteRecord={() => api.activity.deleteRecord(record.id)}
                onDeleted={() => setRecords(records.filter(({ id }) => id !== record.id))}
              />
            }
          />
        ))}
      </RowGroup>
      <Text variant="secondary">
        You can enter your own totals for the whole day below. The higher figure counts, so nothing
        is counted twice.
      </Text>
    </>
  );
}
