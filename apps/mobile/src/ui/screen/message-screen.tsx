import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, type EmptyStateProps } from '../empty-state';
import { useColors } from '../theme/themed-styles';

/** A whole screen with one thing to say. It works outside the navigator too. */
export function MessageScreen(message: EmptyStateProps): ReactNode {
  const { ground } = useColors();
  return (
    <ScrollView style={{ backgroundColor: ground }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState {...message} />
    </ScrollView>
  );
}
