import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pip } from '../../../components/Pip';
import { darkColors } from '../../../theme/colors';
import { useIsStacked } from '../../../theme/hooks';
import { spacing } from '../../../theme/metrics';
import { DarkText } from './DarkText';
import { PillButton } from './PillButton';

type CameraProblem = 'undetermined' | 'denied' | 'failed';

const WORDING: Record<CameraProblem, { title: string; message: string; buttonLabel: string }> = {
  undetermined: {
    title: "Let's look in your fridge",
    message: 'Crisper uses the camera to see what you have and how fresh it looks.',
    buttonLabel: 'Turn on the camera',
  },
  denied: {
    title: 'The camera is off',
    message: 'Crisper needs it to see your food. Allow it in settings, or choose a photo below.',
    buttonLabel: 'Open settings',
  },
  failed: {
    title: "The camera didn't start",
    message: 'Another app may be using it. Try again, or choose a photo below.',
    buttonLabel: 'Try again',
  },
};

const MAX_CONTENT_WIDTH = 300;
const PIP_SHARE_OF_SCREEN_HEIGHT = 0.13;

interface CameraUnavailableProps {
  problem: CameraProblem;
  onResolve(): void;
}

export function CameraUnavailable({ problem, onResolve }: CameraUnavailableProps): ReactNode {
  const { title, message, buttonLabel } = WORDING[problem];
  const isStacked = useIsStacked();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {!isStacked && (
        <Pip
          size={height * PIP_SHARE_OF_SCREEN_HEIGHT}
          expression={problem === 'undetermined' ? 'happy' : 'concerned'}
        />
      )}
      <DarkText role="heading" variant="heading" isCentred>
        {title}
      </DarkText>
      <DarkText
        variant="secondary"
        color={darkColors.secondaryText}
        isCentred
        style={styles.message}
      >
        {message}
      </DarkText>
      <View style={styles.button}>
        <PillButton label={buttonLabel} isPrimary onPress={onResolve} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { maxWidth: MAX_CONTENT_WIDTH, marginBottom: spacing.sm },
  button: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
