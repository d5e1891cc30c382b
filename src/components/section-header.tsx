import { StyleSheet } from 'react-native';

import { Text } from './text';

export function SectionHeader({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="detailStrong"
      color="onSurfaceVariant"
      style={styles.header}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the header closer to its section than to the previous one.
  header: { marginTop: 6, marginBottom: -4, paddingHorizontal: 4 },
});
