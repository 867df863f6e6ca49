import EmptyState from '../../../../src/components/EmptyState';

const TITLES_BY_FILTER = {
  alerts: 'No open alerts',
  unread: 'No unread messages',
  labs: 'No lab reports to review',
  inactive: 'Nobody is inactive',
};

export default function NoMembers({ filter, searchText }) {
  if (searchText) {
    const message =
      filter === 'all' ? 'Try part of a name or e-mail address.' : 'Choose All to search everyone.';
    return <EmptyState icon="search" title="No members match" message={message} />;
  }
  if (filter === 'all') {
    return (
      <EmptyState
        icon="people"
        title="No members yet"
        message="They appear here once your administrator assigns them to you."
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-circle"
      tone="success"
      title={TITLES_BY_FILTER[filter]}
      message="You are up to date here."
    />
  );
}
