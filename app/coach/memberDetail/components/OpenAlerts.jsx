import AlertCard from './AlertCard';
import { MINUTE_MS } from '../../../../domain/dates';
import Notice from '../../../../src/components/Notice';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';

export default function OpenAlerts() {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  const query = useApiQuery(['alerts', memberId], () => api.alerts.listOpenAlerts({ memberId }), {
    pollIntervalMs: MINUTE_MS,
  });

  return (
    <>
      {query.error && <Notice tone="warning" message="We could not check for new alerts." />}
      {query.data?.items.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
    </>
  );
}
