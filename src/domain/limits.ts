/** Lengths count Unicode code points. */
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_TEMPLATE_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const MAX_RECURRENCE_VALUE = 999;
export const MAX_ACTIVE_ITEM_COUNT = 500;
export const MAX_LIST_ITEM_COUNT = 10_000;
export const MAX_TEMPLATE_ITEM_COUNT = 300;
export const MAX_LIST_COUNT = 200;
export const MAX_TEMPLATE_COUNT = 200;
export const MAX_MEMBER_COUNT = 20;

/** Refuses a write that would exceed a limit. The message is shown to the user. */
export class LimitError extends Error {
  override name = 'LimitError';
}
