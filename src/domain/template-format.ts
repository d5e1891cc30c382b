import { formatCount } from './format';
import type { TemplateSummary } from './template';

const SUBTITLE_TITLE_COUNT = 3;

/** Returns "18 items", or with recurring items "9 items · 4 repeat". */
export function formatTemplateCounts({ itemCount, recurringItemCount }: TemplateSummary): string {
  const itemText = formatCount(itemCount, 'item');
  return recurringItemCount === 0
    ? itemText
    : `${itemText} · ${formatCount(recurringItemCount, 'repeats', 'repeat')}`;
}

export function formatTemplatePreview({ previewTitles }: TemplateSummary): string {
  return previewTitles.join(', ');
}

/** Returns the accessible name of a row that shows the template. */
export function formatTemplateLabel(summary: TemplateSummary): string {
  return `${summary.name}, ${formatTemplateCounts(summary)}`;
}

/** Returns "18 items · Passport, Chargers, Sunscreen…". */
export function formatTemplateSubtitle({ itemCount, previewTitles }: TemplateSummary): string {
  const titles = previewTitles.slice(0, SUBTITLE_TITLE_COUNT).join(', ');
  const ellipsis = itemCount > SUBTITLE_TITLE_COUNT ? '…' : '';
  return [formatCount(itemCount, 'item'), titles + ellipsis].filter(Boolean).join(' · ');
}
