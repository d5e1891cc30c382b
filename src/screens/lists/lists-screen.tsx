import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { FLOATING_BUTTON_INSET, FloatingButton } from '../../components/floating-button';
import { Screen } from '../../components/screen';
import { ReconnectBanner } from '../../components/sharing/reconnect-banner';
import { usePullToRefresh } from '../../components/sync/use-pull-to-refresh';
import { useListIds } from '../../providers/use-list-ids';
import { useNeedsReconnect } from '../../providers/use-sync-status';
import { spacing } from '../../theme/metrics';
import { ListCard } from './list-card';
import { NoLists } from './no-lists';

export function ListsScreen() {
  const navigation = useNavigation();
  const listIds = useListIds();
  const needsReconnect = useNeedsReconnect();
  const refreshControl = usePullToRefresh();
  const flatListRef = useRef<FlatList<string>>(null);
  useScrollToTop(flatListRef);

  const hasLists = listIds.length > 0;
  const joinAction = { label: 'Join with code', onPress: () => navigation.navigate('Join') };

  return (
    <Screen title="Lists" action={hasLists ? joinAction : undefined}>
      <FlatList
        ref={flatListRef}
        data={listIds}
        keyExtractor={(listId) => listId}
        renderItem={renderListCard}
        // The default window would render about 100 cards right after launch.
        windowSize={5}
        refreshControl={refreshControl}
        ListHeaderComponent={needsReconnect ? ReconnectBanner : null}
        ListEmptyComponent={NoLists}
        contentContainerStyle={[styles.content, hasLists && styles.floatingButtonPadding]}
      />
      {hasLists && (
        <FloatingButton
          icon="plus"
          label="New list"
          onPress={() => navigation.navigate('ListEditor', {})}
        />
      )}
    </Screen>
  );
}

function renderListCard({ item: listId }: ListRenderItemInfo<string>) {
  return <ListCard listId={listId} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, paddingHorizontal: spacing.margin },
  floatingButtonPadding: { paddingBottom: FLOATING_BUTTON_INSET + spacing.margin },
});
