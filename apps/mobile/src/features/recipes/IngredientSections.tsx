import { scaleQuantity, type Ingredient } from '@crisper/shared';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { CardList } from '../../components/Card';
import { Checkmark } from '../../components/Checkmark';
import { FoodThumbnail } from '../../components/food/FoodThumbnail';
import { SectionTitle } from '../../components/SectionTitle';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { getDaysLeft, getItemGroup } from '../../domain/items/expiry';
import { isFrozen } from '../../domain/items/food-item';
import { toggleValue } from '../../domain/lists';
import type { IngredientStock } from '../../domain/recipes/ingredient-stock';
import { capitalize, formatCount } from '../../domain/wording';
import { addGroceryEntries } from '../../store/grocery/add-entries';
import { useAction, useAppState } from '../../store/hooks';
import { useIsStacked } from '../../theme/hooks';
import { sizes, spacing } from '../../theme/metrics';

interface IngredientTextProps extends PropsWithChildren {
  ingredient: Ingredient;
  scaleFactor: number;
}

/** The name, `children` and the scaled quantity. */
function IngredientText({ ingredient, scaleFactor, children }: IngredientTextProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <View style={[styles.texts, !isStacked && styles.textsInRow]}>
      <View style={[styles.name, !isStacked && styles.nameInRow]}>
        <ThemedText>{capitalize(ingredient.name)}</ThemedText>
        {children}
      </View>
      <ThemedText variant="secondaryStrong" tone="neutral" style={!isStacked && styles.quantity}>
        {scaleQuantity(ingredient.qty, scaleFactor)}
      </ThemedText>
    </View>
  );
}

interface MissingSectionProps {
  missing: Ingredient[];
  scaleFactor: number;
}

/** A scan does not see the cupboard, so the cook can tick what is there. */
function MissingSection({ missing, scaleFactor }: MissingSectionProps): ReactNode {
  const addEntries = useAction(addGroceryEntries);
  const [tickedNames, setTickedNames] = useState<string[]>([]);
  const entries = missing
    .filter(({ name }) => !tickedNames.includes(name))
    .map(({ name, qty }) => ({
      name: capitalize(name),
      quantity: scaleQuantity(qty, scaleFactor),
    }));

  return (
    <>
      <View>
        <SectionTitle title="You'll need" count={entries.length} />
        <ThemedText variant="secondary" tone="neutral" style={styles.hint}>
          Tick anything you already have.
        </ThemedText>
      </View>
      <CardList>
        {missing.map((ingredient, index) => (
          <Touchable
            key={index}
            role="checkbox"
            label={`${ingredient.name}, ${scaleQuantity(ingredient.qty, scaleFactor)}`}
            aria-checked={tickedNames.includes(ingredient.name)}
            onPress={() => setTickedNames(toggleValue(tickedNames, ingredient.name))}
            style={styles.row}
          >
            <Checkmark isRound isChecked={tickedNames.includes(ingredient.name)} />
            <IngredientText ingredient={ingredient} scaleFactor={scaleFactor} />
          </Touchable>
        ))}
      </CardList>
      <ActionButton
        variant="tonal"
        icon={ShoppingBasket}
        label="Add missing to grocery list"
        isDisabled={entries.length === 0}
        onPress={() => addEntries(entries)}
      />
    </>
  );
}

interface IngredientSectionsProps {
  stock: IngredientStock;
  scaleFactor: number;
}

export function IngredientSections({ stock, scaleFactor }: IngredientSectionsProps): ReactNode {
  const today = useAppState((state) => state.today);
  const { inStock, missing, basics } = stock;
  return (
    <>
      {inStock.length > 0 && (
        <>
          <SectionTitle title="You have" count={inStock.length} />
          <CardList>
            {inStock.map(({ ingredient, item }, index) => (
              <View key={index} accessible style={[styles.row, styles.rowWithThumbnail]}>
                <FoodThumbnail food={item} size={sizes.chip} />
                <IngredientText ingredient={ingredient} scaleFactor={scaleFactor}>
                  <Tag
                    label={isFrozen(item) ? 'Frozen' : formatCount(getDaysLeft(item, today), 'day')}
                    tone={getItemGroup(item, today)}
                  />
                </IngredientText>
              </View>
            ))}
          </CardList>
        </>
      )}
      {missing.length > 0 && <MissingSection missing={missing} scaleFactor={scaleFactor} />}
      {basics.length > 0 && (
        <>
          <SectionTitle title="Kitchen basics" count={basics.length} />
          <CardList>
            {basics.map((ingredient, index) => (
              <View key={index} accessible style={styles.row}>
                <IngredientText ingredient={ingredient} scaleFactor={scaleFactor} />
              </View>
            ))}
          </CardList>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rowWithThumbnail: { paddingLeft: spacing.md },
  texts: { flex: 1 },
  textsInRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  nameInRow: { flex: 1 },
  quantity: { maxWidth: '40%', textAlign: 'right' },
  hint: { paddingLeft: spacing.xs },
});
