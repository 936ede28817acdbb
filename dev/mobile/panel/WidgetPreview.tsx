import { Image } from 'expo-image';
import { router, type Href } from 'expo-router';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';
import { SectionTitle } from '../../../apps/mobile/src/components/SectionTitle';
import { Touchable } from '../../../apps/mobile/src/components/Touchable';
import { getWidgetContent } from '../../../apps/mobile/src/domain/widget/widget-content';
import { createWidgetSnapshot } from '../../../apps/mobile/src/domain/widget/widget-snapshot';
import { useAppState } from '../../../apps/mobile/src/store/hooks';
import { useColors } from '../../../apps/mobile/src/theme/hooks';
import { spacing } from '../../../apps/mobile/src/theme/metrics';
import { AndroidWidget } from '../../../apps/mobile/src/widgets/AndroidWidget';

/** Sizes, in dp, that launchers give to two by two cells. */
const WIDGET_SIZES = [
  { width: 130, height: 220 },
  { width: 164, height: 164 },
  { width: 130, height: 117 },
];

interface WidgetElementProps {
  children?: ReactNode;
  style?: object;
  svg: string | number;
  text: string;
  maxLines?: number;
}

function convertStyle(style: object = {}): object {
  return Object.fromEntries(
    Object.entries(style).map(([name, value]) => [name, value === 'match_parent' ? '100%' : value]),
  );
}

/** Replaces the widget library's elements, which only Android can draw, with React Native's. */
function convertElement(element: ReactNode): ReactNode {
  if (!isValidElement<WidgetElementProps>(element)) return null;
  const { children, svg, text, maxLines } = element.props;
  const style = convertStyle(element.props.style);
  switch (element.type) {
    case FlexWidget:
      return <View style={style}>{Children.map(children, convertElement)}</View>;
    case SvgWidget:
      return typeof svg === 'string' ? (
        <SvgXml xml={svg} style={style} />
      ) : (
        <Image source={svg} style={style} />
      );
    case TextWidget:
      return (
        <Text allowFontScaling={false} numberOfLines={maxLines} style={[style, styles.text]}>
          {text}
        </Text>
      );
    default:
      return convertElement((element.type as (props: object) => ReactNode)(element.props));
  }
}

/** Shows the Android widget's layout. Pressing it follows the widget's link. */
export function WidgetPreview({ onOpen }: { onOpen(): void }): ReactNode {
  const activeItems = useAppState((state) => state.activeItems);
  const today = useAppState((state) => state.today);
  const colors = useColors();
  const content = getWidgetContent(createWidgetSnapshot(activeItems, today), today);

  function followLink(): void {
    onOpen();
    if (router.canDismiss()) router.dismissAll();
    router.navigate(content.url.replace('crisper:/', '') as Href);
  }

  return (
    <>
      <SectionTitle title="Widget" />
      <View style={styles.row}>
        {WIDGET_SIZES.map((size) => (
          <Touchable
            key={size.height}
            label={content.accessibilityLabel}
            onPress={followLink}
            style={size}
          >
            {convertElement(<AndroidWidget content={content} colors={colors} size={size} />)}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  text: { flexShrink: 1 },
});
