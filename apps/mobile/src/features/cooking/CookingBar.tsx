import { router } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { findNextTimer, formatStepPosition } from '../../domain/cooking/session';
import type { CookingTimer } from '../../domain/cooking/timer';
import { loadCookingSession, stopCooking } from '../../store/cooking/session';
import { useAction } from '../../store/hooks';
import { useQuery } from '../../store/use-query';
import { createStylesHook, useColors, useIsStacked } from '../../theme/hooks';
import { sizes, spacing } from '../../theme/metrics';
import { TIMER_STATUS_STYLES } from './timer-styles';
import { useCountdown } from './use-countdown';

function CountdownTag({ timer }: { timer: CookingTimer }): ReactNode {
  const { status, text } = useCountdown(timer);
  return <Tag label={text} {...TIMER_STATUS_STYLES[status]} />;
}

/** Leads back to the recipe being cooked. */
export function CookingBar(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isStacked = useIsStacked();
  const session = useQuery(loadCookingSession);
  const stop = useAction(stopCooking);

  if (!session) return null;
  const timer = findNextTimer(session);
  const hasRoomForText = !isStacked || !timer;
  const stepPosition = formatStepPosition(session);
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <Touchable
          label={`Continue cooking ${session.title}, ${stepPosition}`}
          onPress={() => router.navigate('/cooking')}
          style={styles.link}
        >
          <CookingPot size={sizes.largeIcon} color={colors.tones.primary.text} />
          <View style={styles.texts}>
            {hasRoomForText && (
              <>
                <ThemedText variant="secondaryStrong" numberOfLines={1}>
                  {session.title}
                </ThemedText>
                <ThemedText variant="caption" tone="primary" numberOfLines={1}>
                  {stepPosition}
                </ThemedText>
              </>
            )}
          </View>
          {timer && <CountdownTag timer={timer} />}
        </Touchable>
        <RoundButton
          label="Stop cooking"
          icon={X}
          variant="plain"
          onPress={() => stop(session.id)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    backgroundColor: colors.tones.primary.container,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
  },
  texts: { flex: 1 },
}));
