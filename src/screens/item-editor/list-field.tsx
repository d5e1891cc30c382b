import { useState } from 'react';
import { FlatList } from 'react-native';

import { Icon } from '../../components/icon';
import { Row } from '../../components/row';
import { Sheet } from '../../components/sheet';
import { Tile } from '../../components/tile';
import { getLists } from '../../db/lists';
import { useQuery } from '../../providers/use-query';
import { AccentProvider } from '../../theme/theme-provider';

interface ListFieldProps {
  listId: string;
  onChange(listId: string): void;
}

/** Shows the item's list, and lets the user choose another when there is one. */
export function ListField({ listId, onChange }: ListFieldProps) {
  const lists = useQuery('lists', getLists);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasOtherLists = lists.some((list) => list.id !== listId);

  function selectList(selectedId: string) {
    setIsSheetVisible(false);
    onChange(selectedId);
  }

  return (
    <>
      <Row
        icon="format-list-checks"
        title="List"
        subtitle={lists.find((list) => list.id === listId)?.name}
        hasChevron={hasOtherLists}
        onPress={hasOtherLists ? () => setIsSheetVisible(true) : undefined}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Move to list"
        hasOwnScrollView
        onDismiss={() => setIsSheetVisible(false)}
      >
        <FlatList
          role="radiogroup"
          aria-label="List"
          data={lists}
          renderItem={({ item: list }) => (
            <AccentProvider color={list.color}>
              <Row
                role="radio"
                aria-checked={list.id === listId}
                title={list.name}
                leading={<Tile name={list.name} size={40} />}
                trailing={list.id === listId && <Icon name="check" color="primary" />}
                onPress={() => selectList(list.id)}
              />
            </AccentProvider>
          )}
        />
      </Sheet>
    </>
  );
}
