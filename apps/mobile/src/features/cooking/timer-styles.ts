import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ToneName } from '../../theme/colors';
import type { TimerStatus } from './use-countdown';

/** How a timer looks away from its own step. */
export const TIMER_STATUS_STYLES: Record<TimerStatus, { tone: ToneName; icon: LucideIcon }> = {
  running: { tone: 'use_soon', icon: Timer },
  paused: { tone: 'neutral', icon: Pause },
  finished: { tone: 'use_today', icon: BellRing },
};
