import { zodResolver } from '@hookform/resolvers/zod';
import { deepEqual } from 'fast-equals';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../components/banner';
import { CaptureField, type CaptureFieldHandle } from '../../components/capture/capture-field';
import { Screen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { FormTextField } from '../../components/text-field';
import { showToast } from '../../components/toast';
import { tryWrite } from '../../components/try-write';
import { useDiscardGuard } from '../../components/use-discard-guard';
import type { Store } from '../../db/store';
import { createTemplateItems, getTemplate, saveTemplateEdits } from '../../db/templates';
import { templateNameSchema } from '../../domain/field-schemas';
import { formatCount, quoteText } from '../../domain/format';
import type { NewItem } from '../../domain/item';
import { MAX_TEMPLATE_ITEM_COUNT, MAX_TEMPLATE_NAME_LENGTH } from '../../domain/limits';
import type { ScreenProps } from '../../navigation/routes';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';
import { LineList } from './line-list';
import { NoLines } from './no-lines';
import { useDraftItems } from './use-draft-items';

/** In a longer draft a toast confirms a new line, because scrolling to it would render every row. */
const MAX_SCROLLED_ITEM_COUNT = 40;
/** The item count from which the section header shows the limit. */
const LIMIT_HINT_ITEM_COUNT = 240;

const formSchema = z.object({ name: templateNameSchema });

export function TemplateEditorScreen({ navigation, route }: ScreenProps<'TemplateEditor'>) {
  const { templateId } = route.params;
  const store = useStore();
  const stored = useQuery('templates', getOptionalTemplate, templateId);
  const isNew = templateId === undefined;

  const [originalName] = useState(stored?.name ?? '');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { name: originalName },
  });
  const { items, originalItems, actions: draft } = useDraftItems(stored?.items);
  const captureRef = useRef<CaptureFieldHandle>(null);
  const [hasCaptureText, setHasCaptureText] = useState(false);
  const [appendedId, setAppendedId] = useState<string | null>(null);
  const { discardDialog, allowLeaving } = useDiscardGuard(
    formState.isDirty || hasCaptureText || !deepEqual(items, originalItems),
  );

  function appendLines(newItems: NewItem[]): boolean {
    const addedItems = createTemplateItems(store, newItems);
    const addedIds = addedItems.map((item) => item.id);
    return tryWrite(
      () => draft.insertItems(addedItems, draft.getItems().length),
      () => {
        const isLong = draft.getItems().length > MAX_SCROLLED_ITEM_COUNT;
        setAppendedId(isLong ? null : (addedIds.at(-1) ?? null));
        if (isLong || addedIds.length > 1) {
          showToast(`Added ${formatCount(addedIds.length, 'line')} at the end`, {
            onUndo: () => draft.removeItems(addedIds),
          });
        }
      },
    );
  }

  function saveDraft({ name }: z.output<typeof formSchema>) {
    // Validation is asynchronous, so a double tap on Save submits twice.
    if (!navigation.isFocused()) {
      return;
    }
    const original = { name: originalName, items: originalItems };
    const edited = { name, items: draft.getItems() };
    if (edited.items.length === 0) {
      return;
    }
    tryWrite(
      () => saveTemplateEdits(store, templateId, original, edited),
      () => {
        allowLeaving();
        navigation.goBack();
        showToast(`Saved template ${quoteText(name)}`);
      },
    );
  }

  function submit() {
    if (captureRef.current?.submit()) {
      void handleSubmit(saveDraft)();
    }
  }

  return (
    <Screen
      title={isNew ? 'New template' : 'Edit template'}
      leading="close"
      action={{ label: 'Save', onPress: submit }}
    >
      <View style={styles.fields}>
        {!isNew && !stored && (
          <Banner
            tone="error"
            icon="trash-can-outline"
            title="Deleted on another phone"
            message="Save to keep your version."
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label="Template name"
          placeholder="e.g. Travel"
          lengthLimit={MAX_TEMPLATE_NAME_LENGTH}
          autoFocus={isNew}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => captureRef.current?.focus()}
        />
        <SectionHeader title={formatItemsHeader(items.length)} />
        <CaptureField
          ref={captureRef}
          label="Add a line"
          onSubmit={appendLines}
          onChangeText={(text) => setHasCaptureText(text.trim() !== '')}
        />
      </View>
      {items.length === 0 ? (
        <NoLines hasError={formState.isSubmitted} />
      ) : (
        <LineList items={items} draft={draft} appendedId={appendedId} />
      )}
      {discardDialog}
    </Screen>
  );
}

function getOptionalTemplate(store: Store, templateId: string | undefined) {
  return templateId === undefined ? undefined : getTemplate(store, templateId);
}

function formatItemsHeader(itemCount: number): string {
  const limit = itemCount >= LIMIT_HINT_ITEM_COUNT ? ` of ${MAX_TEMPLATE_ITEM_COUNT}` : '';
  return itemCount === 0 ? 'Items' : `Items · ${itemCount}${limit}`;
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.formGap,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.cardGap,
  },
});
