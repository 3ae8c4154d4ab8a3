import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import type { VirtualListProps } from './virtual-list-props';

// FlashList maintains the visible position by default, which would hide a new top row.
const MAINTAIN_POSITION = { disabled: true };

export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      {...props}
      ref={ref as Ref<FlashListRef<Item>>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={MAINTAIN_POSITION}
    />
  );
}
