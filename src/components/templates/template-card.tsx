import { memo } from 'react';

import type { TemplateHeader } from '../../domain/template';
import { formatTemplateLabel } from '../../domain/template-format';
import { useTemplateSummary } from '../../providers/use-templates';
import { PressableCard } from '../card';
import { TemplateOverview } from './template-overview';

interface TemplateCardProps {
  templateId: string;
  isCompact?: boolean;
  onPress(template: TemplateHeader): void;
}

export const TemplateCard = memo(function TemplateCard({
  templateId,
  isCompact,
  onPress,
}: TemplateCardProps) {
  const summary = useTemplateSummary(templateId);
  if (!summary) {
    return null;
  }
  return (
    <PressableCard aria-label={formatTemplateLabel(summary)} onPress={() => onPress(summary)}>
      <TemplateOverview summary={summary} isCompact={isCompact} />
    </PressableCard>
  );
});
