import type { ReactNode } from 'react';
import { Text } from 'react-native';

export default function Home(): ReactNode {
  return <Text>Deal Book</Text>;
}
