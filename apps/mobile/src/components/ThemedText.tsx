import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ToneName } from '../theme/colors';
import { useColors } from '../theme/hooks';
import { maxFontScales, typography, type TextVariant } from '../theme/typography';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is the secondary text colour. */
  tone?: ToneName;
  isCentred?: boolean;
}

export function ThemedText({
  variant = 'body',
  tone,
  isCentred,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const colors = useColors();
  const isTitleSize = typography[variant].fontSize >= typography.title.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isTitleSize ? maxFontScales.title : maxFontScales.body}
      style={[
        typography[variant],
        { color: tone ? colors.tones[tone].text : colors.text, flexShrink: 1 },
        isCentred && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
