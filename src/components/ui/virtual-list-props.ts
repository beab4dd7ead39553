import type { ReactElement } from 'react';

export interface VirtualListProps<Item> {
  data: Item[];
  renderItem: (info: { item: Item }) => ReactElement;
  keyExtractor?: (item: Item) => string;
  /** On phones, a row is recycled only for an item of the same type. */
  getItemType?: (item: Item) => string;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement;
  /** Enables pull-to-refresh on phones. Its spinner shows until the promise resolves. */
  onRefresh?: () => Promise<unknown>;
}

export const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };
