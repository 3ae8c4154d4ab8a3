import { useIsFocused } from 'expo-router';
import { useContext, useImperativeHandle, useRef, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { FlatList } from 'react-native';
import { PaneContext } from './screen/pane-context';
import type { VirtualListProps } from './virtual-list-props';

/** In viewport heights: the visible one, and two on each side of it. */
const WINDOW_SIZE = 5;

/**
 * In a browser, Tab and screen readers follow DOM order. FlatList keeps its rows in that order,
 * whereas FlashList recycles them in any order and positions them absolutely.
 */
export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactNode {
  const isFocused = useIsFocused();
  const isPaneHidden = useContext(PaneContext) === 'hidden';
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToOffset: (target) => list.current?.scrollToOffset(target),
    scrollToItem: (target) => list.current?.scrollToItem(target),
  }));

  // A hidden list is frozen because each of its rows would measure zero, which requests every page.
  return (
    <Freeze freeze={isPaneHidden || !isFocused}>
      <FlatList
        {...props}
        ref={list}
        keyboardShouldPersistTaps="handled"
        windowSize={WINDOW_SIZE}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
      />
    </Freeze>
  );
}
