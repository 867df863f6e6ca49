import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import QueryContent from './QueryContent';
import { RADIUS, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useColors';
import { useRefreshControl } from '../hooks/useRefreshControl';

function GroupedRow({ isFirst, isLast, children }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.divider };

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow, colorStyle]}>
      {!isFirst && <Divider horizontalInset />}
      {children}
    </View>
  );
}

/**
 * A virtualised list of query's items, with its loading, empty, error and offline states, pull to
 * refresh and further pages. Put it in a Screen with isScrollable false. Rows join into one card
 * unless isGrouped is false.
 */
export default function PagedList({
  query,
  items = query.data?.items ?? [],
  header,
  emptyState,
  renderItem,
  getItemKey = (item) => item.id,
  isGrouped = true,
}) {
  const colors = useColors();
  const refreshControl = useRefreshControl(query);

  function renderRow({ item, index }) {
    if (!isGrouped) {
      return <View style={styles.separateRow}>{renderItem(item, index)}</View>;
    }
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </GroupedRow>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      renderItem={renderRow}
      keyExtractor={getItemKey}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label="Loading more"
            color={colors.primary}
            style={styles.spinner}
          />
        ) : null
      }
      onEndReached={query.fetchNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  separateRow: { paddingBottom: SPACE.md },
  spinner: { padding: SPACE.lg },
});
