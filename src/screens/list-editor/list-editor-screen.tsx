import type { ScreenProps } from '../../navigation/routes';
import { useList } from '../../providers/use-list';
import { EditList } from './edit-list';
import { NewList } from './new-list';

export function ListEditorScreen({ route }: ScreenProps<'ListEditor'>) {
  const { listId, templateId } = route.params;
  return listId === undefined ? (
    <NewList initialTemplateId={templateId} />
  ) : (
    <ExistingList key={listId} listId={listId} />
  );
}

function ExistingList({ listId }: { listId: string }) {
  const list = useList(listId);
  return list && <EditList list={list} />;
}
