import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/empty-state';
import { ListIllustration } from '../../components/list-illustration';
import { TemplateSuggestions } from '../../components/templates/template-suggestions';
import { Tile } from '../../components/tile';
import { getNextReactivationTime } from '../../db/item-queries';
import { getListTopic } from '../../db/topics';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';

export function NoItemsState({ listId }: { listId: string }) {
  return (
    <View style={[styles.state, styles.fill]}>
      <EmptyState
        illustration={<ListIllustration checkedCount={0} />}
        title="Nothing here yet"
        message="Type an item, or paste a whole list. Add “every 3 days” to repeat it."
      />
      <TemplateSuggestions listId={listId} />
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
            ? 'Add something new, or use Untick all in the menu to start again.'
            : 'Repeating items will come back.'
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: spacing.margin, paddingTop: 24 },
  fill: { flexGrow: 1 },
});
