import { groupKey } from '@storefront/core/rules/catalog/families';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../utils/theme';
import { Chip } from '../Chip';

/** The chosen category, and the chips that choose it. If the chosen one loses its last product, the choice goes back to All. */
export function useCategoryChips(categories: string[]): [category: string | undefined, chips: ReactElement | null] {
  const [chosenKey, setChosenKey] = useState<string>();
  if (categories.length === 0) return [undefined, null];
  const category = categories.find(name => groupKey(name) === chosenKey);
  const chips = (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={Platform.OS === 'web'} style={styles.strip}>
      <View role="radiogroup" aria-label={t('catalog.category')} style={styles.chips}>
        <Chip role="radio" label={t('catalog.allCategories')} selected={!category} onPress={() => setChosenKey(undefined)} />
        {categories.map(name => (
          <Chip key={name} role="radio" label={name} selected={name === category} onPress={() => setChosenKey(groupKey(name))} />
        ))}
      </View>
    </ScrollView>
  );
  return [category, chips];
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.md },
  chips: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
