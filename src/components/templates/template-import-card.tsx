import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatTemplateLabel } from '../../domain/template-format';
import { useTemplateSummary } from '../../providers/use-templates';
import { size } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Card } from '../card';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { TemplateOverview } from './template-overview';

interface TemplateImportCardProps {
  templateId: string;
  onImport(templateId: string): void;
  onPreview(templateId: string): void;
}

/** A template with two controls: one imports it whole, and the other opens its preview. */
export const TemplateImportCard = memo(function TemplateImportCard({
  templateId,
  onImport,
  onPreview,
}: TemplateImportCardProps) {
  const { colors } = useTheme();
  const summary = useTemplateSummary(templateId);
  if (!summary) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Import ${formatTemplateLabel(summary)}`}
        onPress={() => onImport(templateId)}
        style={styles.importButton}
      >
        <TemplateOverview summary={summary} isCompact />
      </Touchable>
      <Touchable
        aria-label={`Choose items from ${summary.name}`}
        onPress={() => onPreview(templateId)}
        style={[styles.previewButton, { borderColor: colors.outlineVariant }]}
      >
        <Icon name="format-list-checks" color="primary" />
        <Text variant="captionMedium" color="primary">
          Choose
        </Text>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  importButton: { flex: 1 },
  previewButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    borderStartWidth: size.border,
  },
});
