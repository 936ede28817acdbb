import Bell from 'lucide-react-native/icons/bell';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { CardList } from '../../components/Card';
import { RestoreDialog } from '../../components/data/RestoreDialog';
import { useRestoreFlow } from '../../components/data/use-restore-flow';
import { EmptyState } from '../../components/EmptyState';
import { MenuRow } from '../../components/MenuRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';

export function WelcomeStep({ onStart }: { onStart(): void }): ReactNode {
  const restoreFlow = useRestoreFlow();
  return (
    <ScreenLayout
      footer={
        <>
          <ActionButton label="Get started" onPress={onStart} />
          <ActionButton
            label="Restore from a file"
            variant="text"
            isBusy={restoreFlow.isReading}
            onPress={restoreFlow.chooseFile}
          />
        </>
      }
    >
      <EmptyState
        title="Welcome to Crisper"
        message="I'm Pip. I'll help you eat what you buy while it's at its best."
        expression="celebrating"
        illustrations={['carrot', 'strawberry', 'avocado', 'egg']}
      />
      <CardList>
        <MenuRow icon={ScanLine} title="Photograph your fridge" detail="See what to use first" />
        <MenuRow icon={ChefHat} title="Cook what's expiring" detail="Three ideas at a time" />
        <MenuRow icon={Bell} title="Get a nudge in time" detail="Before anything spoils" />
      </CardList>
      <ThemedText variant="secondary" tone="neutral" isCentred>
        Free, with no account and no tracking.
      </ThemedText>
      <RestoreDialog flow={restoreFlow} />
    </ScreenLayout>
  );
}
