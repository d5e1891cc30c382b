import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ListIllustration } from '../../components/list-illustration';
import { Screen, useBottomPadding } from '../../components/screen';
import { usePullToRefresh } from '../../components/sync/use-pull-to-refresh';
import { TemplateCard } from '../../components/templates/template-card';
import { TemplateList } from '../../components/templates/template-list';
import { tryWrite } from '../../components/try-write';
import { getTemplateIdsByName } from '../../db/template-summaries';
import { assertTemplateCountBelowLimit } from '../../db/templates';
import type { TemplateHeader } from '../../domain/template';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { TemplateActionSheet } from './template-action-sheet';

export function TemplatesScreen() {
  const store = useStore();
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const refreshControl = usePullToRefresh();
  const templateIds = useQuery('templates', getTemplateIdsByName);
  const [selected, setSelected] = useState<TemplateHeader | null>(null);

  // The limit is checked before the editor opens, so that no typing is wasted.
  function openNewTemplate() {
    tryWrite(
      () => assertTemplateCountBelowLimit(store),
      () => navigation.navigate('TemplateEditor', {}),
    );
  }

  const isEmpty = templateIds.length === 0;
  return (
    <Screen
      title="Templates"
      action={
        isEmpty ? undefined : { label: 'New template', icon: 'plus', onPress: openNewTemplate }
      }
    >
      <TemplateList
        templateIds={templateIds}
        renderItem={({ item }) => <TemplateCard templateId={item} onPress={setSelected} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<ListIllustration checkedCount={0} icon="content-copy" />}
            title="No templates yet"
            message="Open a list’s menu and choose “Save as template”. The next trip or weekly shop then starts with one tap."
          >
            <Button label="New template" icon="plus" onPress={openNewTemplate} />
          </EmptyState>
        }
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom }}
      />
      {selected && (
        <TemplateActionSheet
          key={selected.id}
          templateId={selected.id}
          onDismiss={() => setSelected(null)}
        />
      )}
    </Screen>
  );
}
