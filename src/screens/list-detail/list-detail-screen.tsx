import { useRef, useState } from 'react';

import { Screen } from '../../components/screen';
import { SyncIndicator } from '../../components/sync/sync-indicator';
import type { ScreenProps } from '../../navigation/routes';
import { useList } from '../../providers/use-list';
import { AccentProvider } from '../../theme/theme-provider';
import { ItemList, type ItemListHandle } from './item-list';
import { ListMenu } from './list-menu';
import { QuickAdd } from './quick-add';

export function ListDetailScreen({ route }: ScreenProps<'ListDetail'>) {
  const { listId, isNew = false } = route.params;
  const list = useList(listId);
  const itemList = useRef<ItemListHandle>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const scrollToItem = (itemId: string) => itemList.current?.scrollToItem(itemId);
  if (!list) {
    return null;
  }
  return (
    <AccentProvider key={listId} color={list.color}>
      <Screen
        title={list.name}
        subtitle={<SyncIndicator listId={listId} variant="header" />}
        leading="back"
        action={{
          label: 'List menu',
          icon: 'dots-vertical',
          onPress: () => setIsMenuVisible(true),
        }}
      >
        <QuickAdd listId={listId} autoFocus={isNew} onItemAdded={scrollToItem} />
        <ItemList ref={itemList} listId={listId} />
      </Screen>
      <ListMenu
        list={list}
        onItemAdded={scrollToItem}
        isVisible={isMenuVisible}
        onDismiss={() => setIsMenuVisible(false)}
      />
    </AccentProvider>
  );
}
