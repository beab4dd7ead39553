import { type ReactElement, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { LIST_PADDING, type VirtualListProps } from './virtual-list-props';

/** FlatList renders all of its cells again with each new batch and each layout change. */
function MemoizedRow<Item>({
  item,
  renderItem,
}: Pick<VirtualListProps<Item>, 'renderItem'> & { item: Item }): ReactElement {
  return useMemo(() => renderItem({ item }), [item, renderItem]);
}

/**
 * In a browser, FlashList renders every item while another screen hides the list, and its recycling
 * scrambles the Tab order. FlatList does neither.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const { getItemType, onRefresh, renderItem, ...listProps } = props;
  return (
    <View className="w-full max-w-column flex-1 self-center">
      <FlatList
        // Focusable, so that a keyboard can scroll a list that holds only text.
        tabIndex={0}
        contentContainerStyle={LIST_PADDING}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={3}
        renderItem={({ item }) => <MemoizedRow item={item} renderItem={renderItem} />}
        {...listProps}
      />
    </View>
  );
}
