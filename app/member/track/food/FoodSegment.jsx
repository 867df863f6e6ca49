import { useNavigation } from '@react-navigation/native';

import SeriesChartCard from '../../../../src/components/chart/SeriesChartCard';
import PagedList from '../../../../src/components/PagedList';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { usePagedQuery } from '../../../../src/hooks/usePagedQuery';
import NoEntries from '../components/NoEntries';
import FoodDay from './components/FoodDay';
import { groupEntriesByDay } from './foodDays';

export default function FoodSegment({ Layout }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { memberId } = useViewedMember();
  const todayDate = useTodayDate();
  const query = usePagedQuery(['foodEntries', memberId], (page) =>
    api.foodEntries.listEntries({ memberId, ...page }),
  );

  return (
    <Layout query={query} onAdd={() => navigation.navigate('FoodLog')}>
      <PagedList
        query={query}
        items={groupEntriesByDay(query.data?.items ?? [], todayDate)}
        getItemKey={(day) => day.date}
        isGrouped={false}
        header={
          <SeriesChartCard
            metric="kcal"
            title="Calories"
            kind="bar"
            tone="success"
            unitSymbol="kcal"
          />
        }
        emptyState={<NoEntries icon="nutrition" tone="success" />}
        renderItem={(day) => <FoodDay day={day} />}
      />
    </Layout>
  );
}
