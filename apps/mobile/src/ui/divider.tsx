import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme/themed-styles';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
