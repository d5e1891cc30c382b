import { useState } from 'react';

import { EmptyState } from '../../components/empty-state';
import { ScrollScreen } from '../../components/screen';
import { Tile } from '../../components/tile';
import { getItem } from '../../db/item-queries';
import type { ScreenProps } from '../../navigation/routes';
import { useStore } from '../../providers/runtime-context';
import { useList } from '../../providers/use-list';
import { AccentProvider } from '../../theme/theme-provider';
import { ItemForm } from './item-form';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  const { itemId, listId } = route.params;
  const store = useStore();
  const list = useList(listId);
  const [original] = useState(() => getItem(store, itemId));
  return (
    <AccentProvider color={list?.color}>
      {original ? (
        <ItemForm original={original} />
      ) : (
        <ScrollScreen title="Edit item" leading="close">
          <EmptyState
            illustration={<Tile icon="trash-can-outline" size={88} />}
            title="This item was deleted"
            message="Close this screen to go back to the list."
          />
        </ScrollScreen>
      )}
    </AccentProvider>
  );
}
