import { z } from 'zod';
import { LIST_COLORS, RECURRENCE_UNITS } from '../domain/enums.js';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_ITEMS_PER_TEMPLATE,
  MAX_LIST_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RECURRENCE_VALUE,
  MAX_TEMPLATE_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../domain/limits.js';
import {
  clientTimeSchema,
  createNonBlankTextSchema,
  createTextSchema,
  idSchema,
} from '../http/field.schemas.js';

export const listColorSchema = z.enum(LIST_COLORS).meta({ id: 'ListColor' });
export const recurrenceUnitSchema = z.enum(RECURRENCE_UNITS).meta({ id: 'RecurrenceUnit' });

const titleSchema = createNonBlankTextSchema(MAX_TITLE_LENGTH);

const recurrenceSchema = z
  .object({ value: z.int().min(1).max(MAX_RECURRENCE_VALUE), unit: recurrenceUnitSchema })
  .meta({ id: 'Recurrence' });

const listFieldsSchema = z.object({
  name: createNonBlankTextSchema(MAX_LIST_NAME_LENGTH),
  color: listColorSchema.nullable(),
});
export const listCreateSchema = listFieldsSchema
  .extend({ createdAt: clientTimeSchema })
  .meta({ id: 'ListCreatePayload' });
export const listUpdateSchema = listFieldsSchema.partial().meta({ id: 'ListUpdatePayload' });

const itemFieldsSchema = z.object({
  title: titleSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
  position: z.number(),
  recurrence: recurrenceSchema.nullable(),
  doneAt: clientTimeSchema.nullable(),
});
export const itemCreateSchema = itemFieldsSchema
  .extend({ listId: idSchema })
  .meta({ id: 'ItemCreatePayload' });
export const itemUpdateSchema = itemFieldsSchema.partial().meta({ id: 'ItemUpdatePayload' });

const templateItemSchema = z
  .object({ id: idSchema, title: titleSchema, recurrence: recurrenceSchema.nullable() })
  .meta({ id: 'TemplateItemPayload' });
export const templateCreateSchema = z
  .object({
    name: createNonBlankTextSchema(MAX_TEMPLATE_NAME_LENGTH),
    items: z
      .array(templateItemSchema)
      .max(MAX_ITEMS_PER_TEMPLATE)
      .refine((items) => new Set(items.map((item) => item.id)).size === items.length),
  })
  .meta({ id: 'TemplateCreatePayload' });
export const templateUpdateSchema = templateCreateSchema
  .partial()
  .meta({ id: 'TemplateUpdatePayload' });

export const userUpdateSchema = z
  .object({ displayName: createNonBlankTextSchema(MAX_DISPLAY_NAME_LENGTH) })
  .meta({ id: 'UserUpdatePayload' });
