import type { ReactNode } from 'react';
import { Text } from '../ui/text';

export default function Home(): ReactNode {
  return <Text>Deal Book</Text>;
}
