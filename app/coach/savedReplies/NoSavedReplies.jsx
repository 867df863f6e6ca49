import EmptyState from '../../../src/components/EmptyState';

export default function NoSavedReplies() {
  return (
    <EmptyState
      icon="bookmarks"
      tone="accent"
      title="No saved replies yet"
      message="Save what you often write, then add it to any message with two taps."
    />
  );
}
