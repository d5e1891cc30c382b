import { memo } from 'react';

import type { MatchStatus } from '../../db/template-matches';
import { formatRecurrence } from '../../domain/recurrence-text';
import type { TemplateItem } from '../../domain/template';
import { CheckMark } from '../check-mark';
import { Chip } from '../chip';
import { Row } from '../row';

const MATCH_LABELS: Record<MatchStatus, string> = {
  open: 'In list',
  done: 'Ticked off',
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
  const subtitle = item.recurrence ? formatRecurrence(item.recurrence) : undefined;
  const matchLabel = matchStatus && MATCH_LABELS[matchStatus];
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      title={item.title}
      subtitle={subtitle}
      aria-label={[item.title, subtitle, matchLabel].filter(Boolean).join(', ')}
      leading={<CheckMark isChecked={isSelected} />}
      trailing={
        matchLabel && (
          <Chip label={matchLabel} tone={matchStatus === 'open' ? 'accent' : 'neutral'} />
        )
      }
      onPress={() => onToggle(item.id)}
    />
  );
});
