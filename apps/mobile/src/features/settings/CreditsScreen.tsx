import Apple from 'lucide-react-native/icons/apple';
import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { Footnote } from '../../components/Footnote';
import { navigateBack } from '../../components/navigation';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TopicCard, type Topic } from './TopicCard';

const CREDITS: Topic[] = [
  {
    icon: Thermometer,
    title: 'Storage times and safe temperatures',
    paragraphs: [
      'FoodKeeper and cooking guidance from the USDA Food Safety and Inspection Service. Public domain.',
    ],
  },
  {
    icon: Apple,
    title: 'Nutrition facts',
    paragraphs: [
      'USDA National Nutrient Database for Standard Reference, release 28. Public domain.',
    ],
  },
  {
    icon: Palette,
    title: 'Food illustrations',
    paragraphs: ['Fluent Emoji, © Microsoft Corporation. MIT Licence.'],
  },
  {
    icon: Type,
    title: 'Typeface',
    paragraphs: ['Inter, © The Inter Project Authors. SIL Open Font Licence 1.1.'],
  },
  {
    icon: Shapes,
    title: 'Icons',
    paragraphs: [
      'Lucide, © Lucide Icons and Contributors. ISC Licence. Some come from Feather, © Cole Bemis. MIT Licence.',
    ],
  },
];

export function CreditsScreen(): ReactNode {
  return (
    <ScreenLayout header={<ScreenHeader title="Credits" onBack={navigateBack} />}>
      {CREDITS.map((credit) => (
        <TopicCard key={credit.title} {...credit} />
      ))}
      <Footnote>The US Department of Agriculture (USDA) does not endorse Crisper.</Footnote>
    </ScreenLayout>
  );
}
