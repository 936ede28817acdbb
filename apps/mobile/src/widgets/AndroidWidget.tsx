import type { JSX } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import type { WidgetContent } from '../domain/widget/widget-content';
import type { Colors } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/metrics';
import { typography, type TextVariant } from '../theme/typography';
import { getIconSvg, getWidgetPalette, type WidgetPalette } from './widget-style';

/** Launchers differ in cell height. These are the heights, in dp, that each part needs. */
const MIN_HEIGHT_FOR_TWO_LINES = 124;
const MIN_HEIGHT_FOR_BUTTON = 160;

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  color: WidgetPalette['title'];
  maxLines?: number;
}

function WidgetText({ text, variant, color, maxLines = 1 }: WidgetTextProps): JSX.Element {
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget is an image of fixed size, which would clip scaled text.
      allowFontScaling={false}
      style={{ fontFamily, fontSize, color }}
    />
  );
}

interface AndroidWidgetProps {
  content: WidgetContent;
  colors: Colors;
  height: number;
}

/** The library calls this as a plain function and draws the result, so it can use no hooks. */
export function AndroidWidget({ content, colors, height }: AndroidWidgetProps): JSX.Element {
  const palette = getWidgetPalette(content.tone, colors);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: spacing.md,
        borderRadius: radius.card,
        backgroundColor: palette.background,
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <SvgWidget
          svg={getIconSvg(content.tone, palette.accent)}
          style={{ width: sizes.smallIcon, height: sizes.smallIcon, marginRight: spacing.xs }}
        />
        <WidgetText text={content.status} variant="label" color={palette.accent} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent' }}>
        <WidgetText
          text={content.title}
          variant="heading"
          color={palette.title}
          maxLines={height >= MIN_HEIGHT_FOR_TWO_LINES ? 2 : 1}
        />
        <WidgetText text={content.detail} variant="secondaryStrong" color={palette.accent} />
        {height >= MIN_HEIGHT_FOR_BUTTON && (
          <FlexWidget
            style={{
              width: 'match_parent',
              alignItems: 'center',
              marginTop: spacing.sm,
              padding: spacing.sm,
              borderRadius: radius.chip,
              backgroundColor: palette.button,
            }}
          >
            <WidgetText text={content.action} variant="label" color={palette.title} />
          </FlexWidget>
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
