import { copyToTemplate, getTemplate } from '../src/db/templates';

/** Creates a template and returns it. An entry is a title, or `{ title, recurrence }`. */
export function seedTemplate(store, name, entries = ['Passport']) {
  const items = entries.map((entry) =>
    typeof entry === 'string' ? { title: entry, recurrence: null } : entry,
  );
  return getTemplate(store, copyToTemplate(store, name, items));
}

export function getTemplateTitles(store, templateId) {
  return getTemplate(store, templateId).items.map((item) => item.title);
}
