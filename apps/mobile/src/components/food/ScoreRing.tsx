import { MAX_SCORE } from '@crisper/shared';
import type { ReactNode } from 'react';
import type { ToneName } from '../../theme/colors';
import { maxFontScales } from '../../theme/typography';
import { ProgressRing } from '../ProgressRing';
import { ThemedText } from '../ThemedText';

interface ScoreRingProps {
  score: number;
  tone: ToneName;
  isLarge?: boolean;
}

export function describeScore(score: number): string {
  return `Freshness ${score} out of ${MAX_SCORE}`;
}

export function ScoreRing({ score, tone, isLarge }: ScoreRingProps): ReactNode {
  return (
    <ProgressRing
      fraction={score / MAX_SCORE}
      size={isLarge ? 64 : 40}
      strokeWidth={isLarge ? 6 : 4}
      tone={tone}
      // A small ring is in a row whose label has the score. TalkBack would stop on both.
      label={isLarge ? describeScore(score) : undefined}
    >
      <ThemedText
        variant={isLarge ? 'heading' : 'label'}
        maxFontSizeMultiplier={maxFontScales.fixedFrame}
      >
        {score}
      </ThemedText>
    </ProgressRing>
  );
}
