import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../../apps/mobile/src/components/ActionButton';
import { ChipRow, ChoiceChip } from '../../../apps/mobile/src/components/ChoiceChip';
import { SectionTitle } from '../../../apps/mobile/src/components/SectionTitle';
import { SheetModal } from '../../../apps/mobile/src/components/Sheet';
import { formatDate } from '../../../apps/mobile/src/domain/dates';
import { formatCount } from '../../../apps/mobile/src/domain/wording';
import { useAction, useAppState } from '../../../apps/mobile/src/store/hooks';
import type { ApiFaults } from '../../fakes/api-faults';
import type { DevControls } from '../../fakes/dev-controls';
import type { DevServices } from '../dev-services';
import { PendingNotifications } from './PendingNotifications';
import { WidgetPreview } from './WidgetPreview';

const FAULTS_BY_LABEL: Record<string, ApiFaults> = {
  Online: { failure: undefined, delayMs: 0 },
  Offline: { failure: 'offline', delayMs: 0 },
  Slow: { failure: undefined, delayMs: 10_000 },
  'Timing out': { failure: undefined, delayMs: 60_000 },
  Malformed: { failure: 'malformed', delayMs: 0 },
};

interface DevPanelProps {
  controls: DevControls;
  services: DevServices;
  onClose(): void;
}

export function DevPanel({ controls, services, onClose }: DevPanelProps): ReactNode {
  const today = useAppState((state) => state.today);
  const [currentFaults, setCurrentFaults] = useState({ ...services.apiClient.faults });
  const loadDemoData = useAction(controls.loadDemoData);

  return (
    <SheetModal
      title="Dev panel"
      subtitle={`Today is ${formatDate(today, 'EEEE d MMMM')}`}
      onClose={onClose}
    >
      <SectionTitle title="API" />
      <ChipRow>
        {Object.entries(FAULTS_BY_LABEL).map(([label, faults]) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={isDeepEqual(faults, currentFaults)}
            onPress={() => {
              controls.setApiFaults(faults);
              setCurrentFaults(faults);
            }}
          />
        ))}
      </ChipRow>
      <SectionTitle title="Advance the date" />
      <ChipRow>
        {[1, 3, 7].map((dayCount) => (
          <ChoiceChip
            key={dayCount}
            role="button"
            label={`+${formatCount(dayCount, 'day')}`}
            onPress={() => controls.advanceDays(dayCount)}
          />
        ))}
      </ChipRow>
      <ActionButton
        label="Replace all data with demo data"
        variant="tonal"
        onPress={async () => {
          if ((await loadDemoData()).ok) onClose();
        }}
      />
      <WidgetPreview onOpen={onClose} />
      <PendingNotifications onOpen={onClose} />
    </SheetModal>
  );
}
