import { useIsFocused } from 'expo-router';
import { useContext, useImperativeHandle, useRef, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { FlatList } from 'react-native';
import { PaneContext } from './screen/pane-context';
import type { VirtualListProps } from './virtual-list-props';

/** In viewport heights: the visible one, and six on each side, which are rendered when idle. */
const WINDOW_SIZE = 13;

/** Small, so that rendering offscreen rows does not delay a keystroke. */
const ROWS_PER_BATCH = 5;

/**
 * In a browser, Tab and screen readers follow DOM order. FlatList keeps its rows in that order,
 * whereas FlashList recycles them in any order and positions them absolutely.
 */
export function VirtualList<Item>({ ref, dataKey, ...props }: VirtualListProps<Item>): ReactNode {
  const isFocused = useIsFocused();
  const isPaneHidden = useContext(PaneContext) === 'hidden';
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToOffset: (target) => list.current?.scrollToOffset(target),
    scrollToItem: (target) => list.current?.scrollToItem(target),
  }));

  // A remount shows new results sooner, since it renders the first rows and not the whole window.
  // A list with a header is not remounted, because the header would lose its state.
  const listKey = props.ListHeaderComponent ? undefined : dataKey;

  // A hidden list is frozen because each of its rows would measure zero, which requests every page.
  return (
    <Freeze freeze={isPaneHidden || !isFocused}>
      <FlatList
        key={listKey}
        {...props}
        ref={list}
        keyboardShouldPersistTaps="handled"
        windowSize={WINDOW_SIZE}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
      />
    </Freeze>
  );
}
