import { useNavigation } from '@react-navigation/native';

import PagedList from '../../../../src/components/PagedList';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { usePagedQuery } from '../../../../src/hooks/usePagedQuery';
import NoEntries from '../components/NoEntries';
import ActivityChart from './components/ActivityChart';
import ActivityDayRow from './components/ActivityDayRow';
import ConnectDevicesLink from './components/ConnectDevicesLink';
import WeeklyTargetCard from './components/WeeklyTargetCard';

export default function ActivitySegment({ Layout }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { memberId, isOwner } = useViewedMember();
  const query = usePagedQuery(['activityDays', memberId], (page) =>
    api.activity.listDays({ memberId, ...page }),
  );

  return (
    <Layout query={query} onAdd={() => navigation.navigate('ActivityForm')}>
      <PagedList
        query={query}
        header={
          <>
            <WeeklyTargetCard />
            <ActivityChart />
            {isOwner && <ConnectDevicesLink />}
          </>
        }
        emptyState={<NoEntries icon="walk" />}
        renderItem={(day) => <ActivityDayRow day={day} />}
      />
    </Layout>
  );
}
