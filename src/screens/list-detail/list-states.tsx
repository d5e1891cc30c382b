import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/empty-state';
import { ListIllustration } from '../../components/list-illustration';
import { TemplateSuggestions } from '../../components/templates/template-suggestions';
import { Text } from '../../components/text';
import { Tile } from '../../components/tile';
import { getNextReactivationTime } from '../../db/item-queries';
import { getTemplateHeaders } from '../../db/templates';
import { getListTopic } from '../../db/topics';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';

const CAPTURE_HINT = 'Type an item, or paste a whole list.\nAdd “every 3 days” to repeat it.';

export function NoItemsState({ listId }: { listId: string }) {
  const hasTemplates = useQuery('templates', getTemplateHeaders).length > 0;
  // An illustration would push the templates under the keyboard of a new list.
  if (hasTemplates) {
    return (
      <View style={styles.templates}>
        <Text variant="detail" color="onSurfaceVariant" style={styles.hint}>
          {CAPTURE_HINT}
        </Text>
        <TemplateSuggestions listId={listId} />
      </View>
    );
  }
  return (
    <View style={[styles.state, styles.fill]}>
      <EmptyState
        illustration={<ListIllustration checkedCount={0} />}
        title="Nothing here yet"
        message={CAPTURE_HINT}
      />
    </View>
  );
}

export function AllDoneState({ listId }: { listId: string }) {
  const reactivateAt = useQuery(getListTopic(listId), getNextReactivationTime, listId);
  return (
    <View style={styles.state}>
      <EmptyState
        illustration={<Tile icon="check-all" size={72} isRound />}
        title="All done"
        message={
          reactivateAt === null
            ? 'Add something new, or choose “Untick all” in the menu to start again.'
            : 'Repeating items will come back.'
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: spacing.margin, paddingTop: 24 },
  templates: { gap: spacing.formGap, paddingHorizontal: spacing.margin },
  hint: { paddingHorizontal: 4 },
  fill: { flexGrow: 1 },
});
