import { DATA_KIND_LABELS } from '../../../domain/accessLog';
import EmptyState from '../../../src/components/EmptyState';
import ListRow from '../../../src/components/ListRow';
import PagedList from '../../../src/components/PagedList';
import Screen from '../../../src/components/Screen';
import Text from '../../../src/components/Text';
import { useServices } from '../../../src/context/ServicesContext';
import { useTodayDate } from '../../../src/hooks/useDeviceState';
import { usePagedQuery } from '../../../src/hooks/usePagedQuery';
import { formatDay } from '../../../src/utils/dateFormat';

export default function AccessLogScreen() {
  const { api } = useServices();
  const todayDate = useTodayDate();
  const query = usePagedQuery(['accessLog'], api.accessLog.listEntries);

  function renderEntry({ coachName, dataKinds, localDate }) {
    return (
      <ListRow
        icon="eye"
        tone="accent"
        title={coachName ?? 'A coach'}
        subtitle={formatDay(localDate, todayDate)}
      >
        <Text variant="secondary" tone="text">
          {dataKinds.map((dataKind) => DATA_KIND_LABELS[dataKind]).join(', ')}
        </Text>
      </ListRow>
    );
  }

  return (
    <Screen title="Who viewed my data" query={query} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <Text tone="secondaryText">
            Your coach looks at your records to support you. No other coach can open them.
          </Text>
        }
        emptyState={
          <EmptyState
            icon="eye-off"
            title="No views yet"
            message="When a coach opens your records, you will see what they viewed and on which day."
          />
        }
        renderItem={renderEntry}
        getItemKey={(entry) => `${entry.localDate} ${entry.coachId}`}
      />
    </Screen>
  );
}
