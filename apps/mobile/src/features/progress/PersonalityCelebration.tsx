import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { playLightHaptic } from '../../components/haptics';
import { Sheet } from '../../components/Sheet';
import type { PersonalityType } from '../../domain/progress/personality';
import { useAction } from '../../store/hooks';
import { markPersonalityCelebrated } from '../../store/progress/personality';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { Confetti } from './Confetti';
import { PERSONALITY_DESCRIPTIONS } from './personality-descriptions';

/** Reanimated skips the entering animations when the system asks for reduced motion. */
export function PersonalityCelebration({ type }: { type: PersonalityType }): ReactNode {
  const markCelebrated = useAction(markPersonalityCelebrated);
  // Closing does not wait for the write: a full disk must not trap the user in the sheet.
  const [isOpen, setIsOpen] = useState(true);
  const { title, summary, illustration } = PERSONALITY_DESCRIPTIONS[type];

  useEffect(playLightHaptic, []);

  function closeSheet(): void {
    setIsOpen(false);
    void markCelebrated();
  }

  if (!isOpen) return null;
  return (
    <Sheet
      title="Personality unlocked"
      onClose={closeSheet}
      footer={<ActionButton label="See my progress" onPress={closeSheet} />}
    >
      <View>
        <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
          <EmptyState
            expression="celebrating"
            title={`You're ${type === 'impulse_buyer' ? 'an' : 'a'} ${title}!`}
            message={summary}
            illustrations={['party-popper', illustration]}
          />
        </Animated.View>
        <Confetti />
      </View>
    </Sheet>
  );
}
