import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';

import { KeyboardAwareScrollView } from './keyboard';
import { FOCUSED_FIELD_MARGIN } from './screen';
import { LIST_PADDING, type VirtualListProps } from './virtual-list-props';

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_MARGIN} {...props} />;
}

/** A long list in the padded, centred column of a screen whose layout is `fill`. */
export function VirtualList<Item>({ onRefresh, ...props }: VirtualListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <View className="w-full max-w-column flex-1 self-center">
      <FlashList
        contentContainerStyle={LIST_PADDING}
        keyboardShouldPersistTaps="handled"
        // The default would insert a new first item above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        renderScrollComponent={renderScrollView}
        refreshing={isRefreshing}
        onRefresh={onRefresh ? handleRefresh : undefined}
        {...props}
      />
    </View>
  );
}
