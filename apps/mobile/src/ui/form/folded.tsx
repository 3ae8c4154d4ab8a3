import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../button';
import { Row } from '../layout';

interface FoldedProps {
  label: string;
  /** Counts only as the form opens, so that emptying a field does not fold it away. */
  filled: boolean;
  /** `asked` is whether the user unfolded them. */
  children: (asked: boolean) => ReactNode;
}

/** Fields that stay behind a button until they are wanted. */
export function Folded({ label, filled, children }: FoldedProps): ReactNode {
  const [wasFilled] = useState(filled);
  const [asked, setAsked] = useState(false);
  if (wasFilled || asked) return children(asked);
  return (
    <Row>
      <Button variant="text" icon={Plus} label={label} onPress={() => setAsked(true)} />
    </Row>
  );
}
