import { getWeekStartDate } from '../../../domain/dates';
import { useServices } from '../../../src/context/ServicesContext';
import { useApiQuery } from '../../../src/hooks/useApiQuery';
import { useTodayDate } from '../../../src/hooks/useDeviceState';

/** A response cached on an earlier day must not present that day's totals as today's. */
function resetOutdatedTotals(home, todayDate) {
  if (home.localDate >= todayDate) {
    return home;
  }
  const isSameWeek = getWeekStartDate(home.localDate) === getWeekStartDate(todayDate);
  return {
    ...home,
    exerciseMinutesToday: 0,
    exerciseMinutesThisWeek: isSameWeek ? home.exerciseMinutesThisWeek : 0,
    kcalToday: 0,
    checkInToday: null,
  };
}

export function useHomeQuery() {
  const { api, session } = useServices();
  const todayDate = useTodayDate();
  const query = useApiQuery(['home'], async () => {
    const { member, ...home } = await api.home.getHome();
    await session.setAccount(member);
    return home;
  });
  return { ...query, data: query.data && resetOutdatedTotals(query.data, todayDate) };
}
