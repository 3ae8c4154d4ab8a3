import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { useMinTextWidth } from './theme/text-size';

interface ColumnsProps {
  minWidth?: number;
  children: ReactNode;
}

/** Equal columns that fall one below another on a narrow screen or under large text. */
export function Columns({ minWidth = 150, children }: ColumnsProps): ReactNode {
  const column = useMinTextWidth(minWidth);
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </Row>
  );
}
