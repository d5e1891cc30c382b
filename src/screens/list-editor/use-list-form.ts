import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { listNameSchema } from '../../domain/field-schemas';
import { LIST_COLORS } from '../../domain/list';

const listFormSchema = z.object({ name: listNameSchema, color: z.enum(LIST_COLORS) });

export type ListFormValues = z.infer<typeof listFormSchema>;

export type ListForm = ReturnType<typeof useListForm>;

export function useListForm(defaultValues: ListFormValues) {
  return useForm({ resolver: zodResolver(listFormSchema), mode: 'onChange', defaultValues });
}
