import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { LIST_PADDING, type VirtualListProps } from './virtual-list-props';

/**
 * In a browser, FlashList renders every item while another screen hides the list, and its recycling
 * scrambles the Tab order. FlatList does neither.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const { getItemType, onRefresh, ...listProps } = props;
  return (
    <View className="w-full max-w-column flex-1 self-center">
      <FlatList
        // Focusable, so that a keyboard can scroll a list that holds only text.
        tabIndex={0}
        contentContainerStyle={LIST_PADDING}
        initialNumToRender={6}
        windowSize={5}
        {...listProps}
      />
    </View>
  );
}
