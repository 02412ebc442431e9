import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { pageColumn } from './screen';
import { space } from './theme';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'getItemType' | 'onEndReached'
> {
  header?: ReactElement;
  empty?: ReactElement;
  row: (item: Item) => ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** The long list of a `Screen` that does not scroll. It scrolls edge to edge around its column. */
export function PageList<Item>({ header, empty, row, ...list }: Props<Item>) {
  return (
    <FlashList
      {...list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header && <View style={pageColumn}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={<View style={{ height: space.lg }} />}
      renderItem={({ item }) => <View style={pageColumn}>{row(item)}</View>}
    />
  );
}
