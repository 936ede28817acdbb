import type { NutritionFacts } from '@crisper/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ThemedText } from '../../components/ThemedText';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';

const NUTRIENTS: { key: keyof NutritionFacts; label: string; unit: string }[] = [
  { key: 'kilocalories', label: 'Energy', unit: 'kcal' },
  { key: 'carbohydrateGrams', label: 'Carbs', unit: 'g' },
  { key: 'sugarGrams', label: 'Sugars', unit: 'g' },
  { key: 'fibreGrams', label: 'Fibre', unit: 'g' },
  { key: 'proteinGrams', label: 'Protein', unit: 'g' },
  { key: 'vitaminCMilligrams', label: 'Vitamin C', unit: 'mg' },
  { key: 'potassiumMilligrams', label: 'Potassium', unit: 'mg' },
];

export function NutritionCard({ nutrition }: { nutrition: NutritionFacts }): ReactNode {
  const width = useIsStacked() ? '100%' : '33%';
  return (
    <Card>
      <View>
        <ThemedText role="heading" variant="subheading">
          Nutrition
        </ThemedText>
        <ThemedText variant="caption" tone="neutral">
          Per 100 g, raw. Source: USDA
        </ThemedText>
      </View>
      <View style={styles.grid}>
        {NUTRIENTS.map(({ key, label, unit }) => {
          const amount = nutrition[key];
          if (amount === undefined) return null;
          return (
            <View key={key} accessible style={{ width }}>
              <ThemedText variant="bodyStrong">
                {Number(amount.toFixed(1))} {unit}
              </ThemedText>
              <ThemedText variant="secondary" tone="neutral">
                {label}
              </ThemedText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
