import Ban from 'lucide-react-native/icons/ban';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Salad from 'lucide-react-native/icons/salad';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { CardList } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import {
  COOKING_STYLE_OPTIONS,
  describeHouseholdSize,
  DIET_OPTIONS,
  NO_DIET_OPTION,
  SHOPPING_FREQUENCY_OPTIONS,
} from '../../components/profile/profile-options';
import { SectionTitle } from '../../components/SectionTitle';
import type { SetupAnswers } from '../../domain/profile';
import { summarizeNames } from '../../domain/wording';
import { useAppState } from '../../store/hooks';
import { selectProfile } from '../../store/profile';
import { AnswerSheet } from './AnswerSheet';
import { AvoidedIngredientsSheet } from './AvoidedIngredientsSheet';

export function ProfileSection(): ReactNode {
  const profile = useAppState(selectProfile);
  const [editedField, setEditedField] = useState<keyof SetupAnswers | 'avoidedIngredients'>();
  const closeSheet = (): void => setEditedField(undefined);
  const dietTitles = profile.diets.map((diet) => DIET_OPTIONS[diet].title);

  return (
    <>
      <SectionTitle title="Your kitchen" />
      <CardList>
        <MenuRow
          icon={Users}
          title="Household"
          detail={describeHouseholdSize(profile.householdSize)}
          onPress={() => setEditedField('householdSize')}
        />
        <MenuRow
          icon={ShoppingCart}
          title="Shopping"
          detail={SHOPPING_FREQUENCY_OPTIONS[profile.shoppingFrequency].title}
          onPress={() => setEditedField('shoppingFrequency')}
        />
        <MenuRow
          icon={CookingPot}
          title="Cooking style"
          detail={COOKING_STYLE_OPTIONS[profile.cookingStyle].title}
          onPress={() => setEditedField('cookingStyle')}
        />
        <MenuRow
          icon={Salad}
          title="Diet"
          detail={dietTitles.join(', ') || NO_DIET_OPTION.detail}
          onPress={() => setEditedField('diets')}
        />
        <MenuRow
          icon={Ban}
          title="Ingredients to avoid"
          detail={summarizeNames(profile.avoidedIngredients) || 'None'}
          onPress={() => setEditedField('avoidedIngredients')}
        />
      </CardList>
      {editedField === 'avoidedIngredients' ? (
        <AvoidedIngredientsSheet onClose={closeSheet} />
      ) : (
        editedField && <AnswerSheet field={editedField} onClose={closeSheet} />
      )}
    </>
  );
}
