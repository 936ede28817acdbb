import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const RowCountContext = createContext({ current: 0 });

function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const rowCountRef = use(RowCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < rowCountRef.current) onLayout?.(event);
      }}
    />
  );
}

interface RecyclingListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
}

/**
 * A FlashList that ignores a layout event which arrives after its row has left the data. FlashList
 * itself throws on one, which would crash the app: https://github.com/Shopify/flash-list/issues/2291
 */
export function RecyclingList<Row>(props: RecyclingListProps<Row>): ReactNode {
  const rowCount = props.data?.length ?? 0;
  const rowCountRef = useRef(rowCount);
  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList {...props} CellRendererComponent={Cell} />
    </RowCountContext>
  );
}
