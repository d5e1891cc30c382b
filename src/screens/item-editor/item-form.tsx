import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { RecurrenceFields } from '../../components/recurrence/recurrence-fields';
import { ScrollScreen } from '../../components/screen';
import { FormTextField } from '../../components/text-field';
import { getItem } from '../../db/item-queries';
import type { Store } from '../../db/store';
import { getItemTopic } from '../../db/topics';
import type { Item } from '../../domain/item';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits';
import { useQuery } from '../../providers/use-query';
import { ListField } from './list-field';
import { PositionField } from './position-field';
import { ReactivationBanner } from './reactivation-banner';
import { useItemForm } from './use-item-form';

/** `original` is the item as it was when the editor opened. */
export function ItemForm({ original }: { original: Item }) {
  const { control, discardDialog, isClosing, save, deleteItem } = useItemForm(original);
  const { field: recurrence } = useController({ control, name: 'recurrence' });
  const { field: listId } = useController({ control, name: 'listId' });
  const { field: index } = useController({ control, name: 'index' });
  const { item, time } = useQuery(getItemTopic(original.id), getItemAndTime, original.id);
  const isDeletedRemotely = !item && !isClosing;

  return (
    <ScrollScreen title="Edit item" leading="close" action={{ label: 'Save', onPress: save }}>
      {isDeletedRemotely && (
        <Banner
          tone="error"
          icon="trash-can-outline"
          title="Someone deleted this item"
          message="Save puts it back on the list, with your changes."
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        lengthLimit={MAX_TITLE_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
        style={styles.note}
      />
      <RecurrenceFields value={recurrence.value} onChange={recurrence.onChange} />
      {item && item.doneAt !== null && (
        <ReactivationBanner doneAt={item.doneAt} draft={recurrence.value} time={time} />
      )}
      <Card>
        <ListField listId={listId.value} onChange={listId.onChange} />
        {listId.value === original.listId && (
          <PositionField item={original} index={index.value} onChange={index.onChange} />
        )}
      </Card>
      {!isDeletedRemotely && (
        <Button
          label="Delete item"
          icon="trash-can-outline"
          variant="text"
          isDestructive
          onPress={deleteItem}
        />
      )}
      {discardDialog}
    </ScrollScreen>
  );
}

function getItemAndTime(store: Store, itemId: string) {
  return { item: getItem(store, itemId), time: store.getTime() };
}

const styles = StyleSheet.create({ note: { minHeight: 72 } });
