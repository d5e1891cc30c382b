import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ScrollScreen } from '../../components/screen';
import { FormTextField } from '../../components/text-field';
import { MAX_LIST_NAME_LENGTH } from '../../domain/limits';
import { AccentProvider } from '../../theme/theme-provider';
import { ColorPicker } from './color-picker';
import type { ListForm, ListFormValues } from './use-list-form';

interface ListFormScreenProps {
  title: string;
  form: ListForm;
  hasAutoFocus?: boolean;
  onSave(values: ListFormValues): void;
  children: ReactNode;
}

/** The part that New list and Edit list have in common. It takes on the chosen colour at once. */
export function ListFormScreen({
  title,
  form,
  hasAutoFocus = false,
  onSave,
  children,
}: ListFormScreenProps) {
  const { field: colorField } = useController({ control: form.control, name: 'color' });
  const submit = () => void form.handleSubmit(onSave)();
  return (
    <AccentProvider color={colorField.value}>
      <ScrollScreen title={title} leading="close" action={{ label: 'Save', onPress: submit }}>
        <FormTextField
          control={form.control}
          name="name"
          label="List name"
          placeholder="e.g. Weekly shop"
          lengthLimit={MAX_LIST_NAME_LENGTH}
          autoFocus={hasAutoFocus}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <ColorPicker value={colorField.value} onChange={colorField.onChange} />
        {children}
      </ScrollScreen>
    </AccentProvider>
  );
}
