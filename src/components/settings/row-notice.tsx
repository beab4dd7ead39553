import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice, type NoticeProps } from '@/components/ui/notice';

/** A notice under a row, inside the row's group. */
export function RowNotice(notice: NoticeProps): ReactElement {
  return (
    <View className="px-3 pb-3 pt-1">
      <Notice {...notice} />
    </View>
  );
}
