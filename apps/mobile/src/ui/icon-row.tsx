import type { ReactNode } from 'react';
import { Row } from './layout';
import { useMinTextWidth } from './theme/text-size';

/** Puts `icon` before a row of `children`, or above it when they would be too narrow for a word. */
export function IconRow({ icon, children }: { icon: ReactNode; children: ReactNode }): ReactNode {
  const minTextWidth = useMinTextWidth(125);
  if (!icon) return <Row gap="md">{children}</Row>;
  return (
    <Row wrap gap="md">
      {icon}
      <Row gap="md" style={minTextWidth}>
        {children}
      </Row>
    </Row>
  );
}
