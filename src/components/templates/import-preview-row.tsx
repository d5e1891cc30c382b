import { memo } from 'react';

import type { MatchStatus } from '../../db/template-matches';
import { formatRecurrence } from '../../domain/recurrence-text';
import type { TemplateItem } from '../../domain/template';
import { CheckMark } from '../check-mark';
import { Row } from '../row';

const MATCH_LABELS: Record<MatchStatus, string> = {
  open: 'Already in this list',
  done: 'In this list, ticked off',
};

interface ImportPreviewRowProps {
  item: TemplateItem;
  matchStatus: MatchStatus | undefined;
  isSelected: boolean;
  onToggle(itemId: string): void;
}

export const ImportPreviewRow = memo(function ImportPreviewRow({
  item,
  matchStatus,
  isSelected,
  onToggle,
}: ImportPreviewRowProps) {
  const details = [
    matchStatus && MATCH_LABELS[matchStatus],
    item.recurrence && formatRecurrence(item.recurrence),
  ].filter(Boolean);
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      title={item.title}
      subtitle={details.length > 0 ? details.join(' · ') : undefined}
      leading={<CheckMark isChecked={isSelected} />}
      onPress={() => onToggle(item.id)}
    />
  );
});
