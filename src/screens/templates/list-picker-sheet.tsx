import { FlatList } from 'react-native';

import { ErrorBanner } from '../../components/banner';
import { Button } from '../../components/button';
import { Row } from '../../components/row';
import { Sheet } from '../../components/sheet';
import { Tile } from '../../components/tile';
import { getActiveItemCount } from '../../db/item-queries';
import { getLists } from '../../db/lists';
import { getListTopic } from '../../db/topics';
import { formatCount, quoteText } from '../../domain/format';
import type { List } from '../../domain/list';
import type { Template } from '../../domain/template';
import { useQuery } from '../../providers/use-query';
import { AccentProvider } from '../../theme/theme-provider';

interface ListPickerSheetProps {
  template: Template;
  /** Why the last picked list was refused. */
  limitMessage: string | null;
  onPick(listId: string): void;
  onCreateList(): void;
  onDismiss(): void;
}

/** Asks which list receives the template's items. It is visible while it is mounted. */
export function ListPickerSheet({
  template,
  limitMessage,
  onPick,
  onCreateList,
  onDismiss,
}: ListPickerSheetProps) {
  const lists = useQuery('lists', getLists);
  const source = `${formatCount(template.items.length, 'item')} from ${quoteText(template.name)}`;

  if (lists.length === 0) {
    return (
      <Sheet
        isVisible
        title="No lists yet"
        subtitle={`Start your first one with ${source}.`}
        onDismiss={onDismiss}
      >
        <Button label="New list from template" icon="plus" onPress={onCreateList} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible
      title="Import into…"
      subtitle={`Adds ${source}.`}
      hasOwnScrollView
      footer={limitMessage !== null && <ErrorBanner message={limitMessage} />}
      onDismiss={onDismiss}
    >
      <FlatList data={lists} renderItem={({ item }) => <ListRow list={item} onPick={onPick} />} />
    </Sheet>
  );
}

function ListRow({ list, onPick }: { list: List; onPick(listId: string): void }) {
  const activeItemCount = useQuery(getListTopic(list.id), getActiveItemCount, list.id);
  return (
    <AccentProvider color={list.color}>
      <Row
        leading={<Tile name={list.name} size={40} />}
        title={list.name}
        subtitle={
          activeItemCount === 0 ? 'No open items' : formatCount(activeItemCount, 'open item')
        }
        onPress={() => onPick(list.id)}
      />
    </AccentProvider>
  );
}
