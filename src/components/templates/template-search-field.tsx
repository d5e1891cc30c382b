import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';

interface TemplateSearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function TemplateSearchField({ query, onChange }: TemplateSearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label="Search templates"
        placeholder="Search templates"
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionColor={colors.textSelection}
        style={[typography.input, styles.input, { color: colors.onSurface }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          iconSize={20}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.margin,
    marginBottom: spacing.cardGap,
    paddingStart: 14,
    paddingEnd: 2,
    borderRadius: radius.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
