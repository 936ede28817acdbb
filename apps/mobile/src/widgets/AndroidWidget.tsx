import type { JSX } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import type { WidgetContent } from '../domain/widget/widget-content';
import type { Colors } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/metrics';
import { typography, type TextVariant } from '../theme/typography';
import { getIconSvg, getWidgetPalette, type WidgetPalette } from './widget-style';

const PIP_SVG: number = require('../../assets/pip.svg');
const PIP_SIZE = 56;

// Two cells measure anything from 130 × 117 dp upwards, depending on the launcher.
const MIN_WIDTH_FOR_LARGE_TEXT = 156;
const MIN_HEIGHT_FOR_LARGE_TEXT = 124;
const MIN_HEIGHT_FOR_BUTTON = 160;
const MIN_HEIGHT_FOR_PIP = MIN_HEIGHT_FOR_BUTTON + PIP_SIZE;

export interface WidgetSize {
  width: number;
  height: number;
}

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
  size: WidgetSize;
}

/** The library calls this as a plain function and draws the result, so it can use no hooks. */
export function AndroidWidget({ content, colors, size }: AndroidWidgetProps): JSX.Element {
  const palette = getWidgetPalette(content.tone, colors);
  const { width, height } = size;
  const hasLargeText = width >= MIN_WIDTH_FOR_LARGE_TEXT && height >= MIN_HEIGHT_FOR_LARGE_TEXT;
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
        {height >= MIN_HEIGHT_FOR_PIP && (
          <SvgWidget svg={PIP_SVG} style={{ width: PIP_SIZE, height: PIP_SIZE }} />
        )}
        <WidgetText
          text={content.title}
          variant={hasLargeText ? 'heading' : 'subheading'}
          color={palette.title}
          maxLines={2}
        />
        <WidgetText
          text={content.detail}
          variant={hasLargeText ? 'secondaryStrong' : 'label'}
          color={palette.accent}
        />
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
