import type { ComponentProps, ReactNode } from 'react';
import { ThemedText } from '../../../components/ThemedText';
import { darkColors } from '../../../theme/colors';

interface DarkTextProps extends Omit<ComponentProps<typeof ThemedText>, 'tone'> {
  color?: string;
}

/** Text for the Scan screen, which is dark in both themes. */
export function DarkText({ color = darkColors.text, style, ...props }: DarkTextProps): ReactNode {
  return <ThemedText style={[{ color }, style]} {...props} />;
}
