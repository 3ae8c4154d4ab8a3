import { useEffect, useState, type ReactNode } from 'react';

/** After a reload, the page before this one holds the lock for a moment. */
const HANDOVER_MS = 500;

type Turn = 'asking' | 'waiting' | 'ours';

/** Only one tab can hold the database. The others show `waiting`, and take over in turn. */
export function SingleTab(props: { waiting: ReactNode; children?: ReactNode }): ReactNode {
  const [turn, setTurn] = useState<Turn>('asking');

  useEffect(() => {
    let release = (): void => undefined;
    const unmounted = new Promise<void>((resolve) => (release = resolve));
    const handover = setTimeout(() => setTurn('waiting'), HANDOVER_MS);
    void navigator.locks.request('dealbook', () => {
      clearTimeout(handover);
      setTurn('ours');
      return unmounted;
    });
    return () => {
      clearTimeout(handover);
      release();
    };
  }, []);

  if (turn === 'asking') return null;
  return turn === 'ours' ? props.children : props.waiting;
}
