import { z } from 'zod';

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LIST_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TEMPLATE_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import { countCodePoints, normalizeLine, normalizeText } from './text';

function createTextSchema(normalize: (text: string) => string, maxLength: number) {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer`);
}

function createLineSchema(maxLength: number, emptyMessage: string) {
  return createTextSchema(normalizeLine, maxLength).min(1, emptyMessage);
}

export const listNameSchema = createLineSchema(MAX_LIST_NAME_LENGTH, 'Give the list a name');
export const templateNameSchema = createLineSchema(
  MAX_TEMPLATE_NAME_LENGTH,
  'Give the template a name',
);
export const titleSchema = createLineSchema(MAX_TITLE_LENGTH, 'Give the item a title');
export const displayNameSchema = createLineSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter a name');
export const noteSchema = createTextSchema(normalizeText, MAX_NOTE_LENGTH);
