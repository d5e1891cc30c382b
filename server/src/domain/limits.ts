export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_TEMPLATE_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_RECURRENCE_VALUE = 999;

export const MAX_ITEMS_PER_LIST = 10_000;
export const MAX_ITEMS_PER_TEMPLATE = 300;
export const MAX_LISTS_PER_USER = 200;
export const MAX_TEMPLATES_PER_USER = 200;
export const MAX_MEMBERS_PER_LIST = 20;

export const MAX_CHANGES_PER_PUSH = 100;
export const MAX_BODY_BYTES = 8 * 1024 * 1024;
