import moment from 'moment';

import CoachCard from './components/CoachCard';
import ExerciseCard from './components/ExerciseCard';
import FirstReadingRows from './components/FirstReadingRows';
import FoodCard from './components/FoodCard';
import NextTaskCard from './components/NextTaskCard';
import ProgressSection from './components/ProgressSection';
import ScoresCard from './components/ScoresCard';
import { useHomeQuery } from './useHomeQuery';
import Columns from '../../../src/components/Columns';
import Logo from '../../../src/components/Logo';
import QueryContent from '../../../src/components/QueryContent';
import Screen from '../../../src/components/Screen';
import { useServices } from '../../../src/context/ServicesContext';

function getGreeting(hour) {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default function HomeScreen() {
  const now = useServices().clock.now();
  const query = useHomeQuery();

  return (
    <Screen
      title={getGreeting(now.getHours())}
      subtitle={moment(now).format('dddd D MMMM')}
      headerAction={<Logo size={36} />}
      query={query}
    >
      <QueryContent query={query}>
        {(home) => (
          <>
            <ScoresCard scores={home.scores} />
            <FirstReadingRows scores={home.scores} />
            <Columns>
              <ExerciseCard home={home} />
              <FoodCard home={home} />
            </Columns>
            <NextTaskCard home={home} />
            <CoachCard home={home} />
            <ProgressSection home={home} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
