import { MAX_RECIPE_ITEM_COUNT } from '@crisper/shared';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Cloud from 'lucide-react-native/icons/cloud';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { navigateBack } from '../../components/navigation';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { HISTORY_DAYS } from '../../domain/items/food-item';
import { TopicCard, type Topic } from './TopicCard';

// Update these with any change to the API contract, the server's logs or the backup settings.
const TOPICS: Topic[] = [
  {
    icon: Smartphone,
    title: 'What stays on your phone',
    paragraphs: [
      'Your items, recipes, grocery list, progress and settings are stored here. We have no copy.',
      `A scan's photos are kept until you confirm or remove it. Each item's close-up is kept until ${HISTORY_DAYS} days after the item is gone. Temporary copies stay until your phone clears them or you delete all data.`,
    ],
  },
  {
    icon: Camera,
    title: 'When you scan',
    paragraphs: [
      "Your photos go to Crisper's server, without their location or camera details. The area you scanned and the names of your current items go too, so that the same food keeps the same name.",
    ],
  },
  {
    icon: ChefHat,
    title: 'When you get recipe ideas',
    paragraphs: [
      `The server receives the names of up to ${MAX_RECIPE_ITEM_COUNT} items, your diet, ingredients to avoid, household size and cooking style, and the titles of recent ideas.`,
    ],
  },
  {
    icon: Server,
    title: 'What the server keeps',
    paragraphs: [
      'Nothing about you. An AI model that we run ourselves answers each request, and your photos and food names are never saved.',
      'Your internet address is used, in memory only, to limit how many requests come from it. The log records when a request came and whether it worked, but not who sent it or what was in it.',
    ],
  },
  {
    icon: Bell,
    title: 'Alerts and the widget',
    paragraphs: [
      'Both are made on your phone. They name your food, so anyone who can see your lock screen or home screen may see it too.',
    ],
  },
  {
    icon: Cloud,
    title: "Your phone's own backups",
    paragraphs: [
      "On an iPhone or iPad, Crisper's data and photos are part of your iCloud or computer backups. You can leave Crisper out in the iCloud settings.",
      "On Android, Crisper opts out of Google's cloud backup, though some phones still copy it when you transfer straight to a new one. Export your data to keep a copy.",
    ],
  },
  {
    icon: Share,
    title: 'Exporting and deleting',
    paragraphs: [
      'An exported file holds your records and close-ups, and is not encrypted. It goes only where you send it.',
      "Delete all data erases everything Crisper holds on this phone. It can't reach files you exported or backups your phone has already made.",
    ],
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <ScreenLayout header={<ScreenHeader title="Privacy" onBack={navigateBack} />}>
      <Callout
        tone="primary"
        icon={ShieldCheck}
        title="We collect no data about you"
        message="Crisper has no accounts, adverts, analytics or crash reporting."
      />
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </ScreenLayout>
  );
}
