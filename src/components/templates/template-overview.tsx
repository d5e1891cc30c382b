import { StyleSheet, View } from 'react-native';

import type { TemplateSummary } from '../../domain/template';
import { formatTemplateCounts, formatTemplatePreview } from '../../domain/template-format';
import { Text } from '../text';
import { Tile } from '../tile';

interface TemplateOverviewProps {
  summary: TemplateSummary;
  isCompact?: boolean;
}

/** The icon, name, counts and first titles of a template. */
export function TemplateOverview({ summary, isCompact = false }: TemplateOverviewProps) {
  return (
    <View style={[styles.overview, isCompact && styles.compact]}>
      <Tile icon="content-copy" size={isCompact ? 40 : 48} />
      <View style={styles.text}>
        <Text variant={isCompact ? 'row' : 'title'}>{summary.name}</Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {formatTemplateCounts(summary)}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
          {formatTemplatePreview(summary)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', gap: 14, padding: 14 },
  compact: { alignItems: 'center', gap: 12, paddingHorizontal: 12, paddingVertical: 10 },
  text: { flex: 1, gap: 1 },
});
