import type { ItemFields } from './item';
import type { ListFields } from './list';
import type { TemplateFields } from './template';

export type ListCreatePayload = ListFields & { createdAt: string };
export type ItemCreatePayload = ItemFields & { listId: string };

/** An update's payload holds only the fields that the user changed. */
export type Operation = { entityId: string } & (
  | { entity: 'list'; op: 'upsert'; payload: ListCreatePayload | Partial<ListFields> }
  | { entity: 'item'; op: 'upsert'; payload: ItemCreatePayload | Partial<ItemFields> }
  | { entity: 'template'; op: 'upsert'; payload: Partial<TemplateFields> }
  | { entity: 'user'; op: 'upsert'; payload: { displayName: string } }
  | { entity: 'list' | 'item' | 'template'; op: 'delete'; payload: Record<string, never> }
);

/** An outbox entry in the form that `POST /sync/push` takes. `createdAt` is an ISO time. */
export type Change = Operation & { id: string; createdAt: string };

export const CHANGE_STATUSES = ['ok', 'conflict', 'forbidden'] as const;

export interface ChangeResult {
  id: string;
  status: (typeof CHANGE_STATUSES)[number];
}

export function isCreate(change: Change): boolean {
  if (change.op === 'delete') {
    return false;
  }
  switch (change.entity) {
    case 'list':
      return isListCreate(change.payload);
    case 'item':
      return isItemCreate(change.payload);
    case 'template':
      return isTemplateCreate(change.payload);
    case 'user':
      return false;
  }
}

export function hasTypedText({ payload }: Change): boolean {
  return ['title', 'note', 'name', 'items'].some((field) => field in payload);
}

export function isListCreate(payload: Partial<ListCreatePayload>): payload is ListCreatePayload {
  return payload.createdAt !== undefined;
}

export function isItemCreate(payload: Partial<ItemCreatePayload>): payload is ItemCreatePayload {
  return payload.listId !== undefined;
}

export function isTemplateCreate(payload: Partial<TemplateFields>): payload is TemplateFields {
  return payload.name !== undefined && payload.items !== undefined;
}
