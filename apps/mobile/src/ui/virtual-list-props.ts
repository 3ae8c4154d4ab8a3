import type { ComponentType, ReactElement, Ref } from 'react';
import type { ViewStyle } from 'react-native';

export interface ListHandle<Item> {
  scrollToOffset: (target: { offset: number; animated: boolean }) => void;
  scrollToItem: (target: { item: Item; viewPosition: number; animated: boolean }) => void;
}

/** The props that the phone's list and the browser's list both implement. */
export interface VirtualListProps<Item> {
  /** Undefined until it has been read. */
  data: readonly Item[] | undefined;
  /** Changes when `data` becomes the result of another search or filter. */
  dataKey?: string;
  keyExtractor: (item: Item, index: number) => string;
  renderItem: (info: { item: Item }) => ReactElement | null;
  /** On a phone, a row is recycled only for an item of the same type. */
  getItemType?: (item: Item) => string | undefined;
  /** Requests the next page of `data`. */
  onEndReached?: () => void;
  onEndReachedThreshold?: number;
  ItemSeparatorComponent?: ComponentType;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  contentContainerStyle?: ViewStyle;
  ref?: Ref<ListHandle<Item>>;
}
