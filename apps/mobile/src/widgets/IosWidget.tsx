import { HStack, Image, Spacer, Text, VStack, type ImageProps } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetContent, WidgetTone } from '../domain/widget/widget-content';
import { darkColors, lightColors } from '../theme/colors';
import { getWidgetPalette, type WidgetPalette } from './widget-style';

type SymbolName = ImageProps['systemName'];

interface IosWidgetProps {
  /** Absent in the placeholder that the system shows while it loads the timeline. */
  entry?: {
    content: WidgetContent;
    symbolName: SymbolName;
    palettes: Record<'light' | 'dark', WidgetPalette>;
  };
}

const SYMBOL_NAMES: Record<WidgetTone, SymbolName> = {
  use_today: 'exclamationmark.circle',
  use_soon: 'clock',
  fresh: 'checkmark.circle',
  primary: 'viewfinder',
};

export function getIosWidgetProps(content: WidgetContent): IosWidgetProps {
  const palettes = {
    light: getWidgetPalette(content.tone, lightColors),
    dark: getWidgetPalette(content.tone, darkColors),
  };
  return { entry: { content, symbolName: SYMBOL_NAMES[content.tone], palettes } };
}

/**
 * The directive makes Babel replace this function with its source text, which the widget extension
 * evaluates. It can use only its parameters and the exports of `@expo/ui/swift-ui`.
 */
export function IosWidget({ entry }: IosWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  if (!entry) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const { content } = entry;
  const palette = entry.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  // A tinted Home Screen paints all opaque content in one colour, which would hide the label.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ all: 14 }),
        containerBackground(palette.background, 'widget'),
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      <HStack spacing={4} modifiers={[foregroundStyle(palette.accent)]}>
        <Image systemName={entry.symbolName} modifiers={[font({ size: 13, weight: 'bold' })]} />
        <Text modifiers={[font({ size: 13, weight: 'semibold' }), lineLimit(1)]}>
          {content.status}
        </Text>
      </HStack>
      <Spacer minLength={2} />
      <Text
        modifiers={[
          font({ size: 20, weight: 'bold' }),
          foregroundStyle(palette.title),
          lineLimit(2),
          minimumScaleFactor(0.75),
          layoutPriority(1),
        ]}
      >
        {content.title}
      </Text>
      <Text
        modifiers={[
          font({ size: 14, weight: 'semibold' }),
          foregroundStyle(palette.accent),
          lineLimit(1),
          minimumScaleFactor(0.75),
        ]}
      >
        {content.detail}
      </Text>
      {/* The extension applies a Text's modifiers twice, so the frame and padding go on a stack. */}
      <HStack
        modifiers={[
          frame({ maxWidth: 1000, minHeight: 30 }),
          background(
            isTinted ? '#FFFFFF33' : palette.button,
            shapes.roundedRectangle({ cornerRadius: 12 }),
          ),
          padding({ top: 8 }),
        ]}
      >
        <Text modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle(palette.title)]}>
          {content.action}
        </Text>
      </HStack>
    </VStack>
  );
}
