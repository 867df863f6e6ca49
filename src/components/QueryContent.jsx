import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import { useIsOnline } from '../hooks/useDeviceState';
import { getErrorMessage } from '../services/api/errorMessages';

/** Renders children(query.data), or the loading, offline or error state while there is no data. */
export default function QueryContent({ query, skeletonCardCount, children }) {
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="Not on this phone yet"
        message="This will load when you are back online."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title="We could not load this"
        message={getErrorMessage(query.error)}
      >
        <Button label="Try again" variant="secondary" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return <Skeleton cardCount={skeletonCardCount} />;
}
