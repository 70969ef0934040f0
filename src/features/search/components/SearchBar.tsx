import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { MAX_QUERY_LENGTH } from '../../../core/search/searchEntries';
import { layout, radii, spacing, typography, useAppTheme } from '../../../theme';

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchBar({ query, onChangeQuery }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        iconSize={28}
        label={t('ui.back')}
        onPress={navigation.goBack}
      />
      <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="magnify" size={20} color="onSurfaceVariant" />
        <TextInput
          role="searchbox"
          aria-label={t('browse.search.placeholder')}
          placeholder={t('browse.search.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          value={query}
          onChangeText={onChangeQuery}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={1.6}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.input, { color: colors.onSurface }]}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            color="onSurfaceVariant"
            label={t('browse.search.clear')}
            onPress={() => onChangeQuery('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: layout.screenMargin,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
  },
});
