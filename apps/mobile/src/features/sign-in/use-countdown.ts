import { useEffect, useState } from 'react';
import { useServices } from '../../services/services-context';

/** Goes by the clock and not by ticks, since timers stop while the user is in the mail app. */
export function useCountdown(from: number): { seconds: number; restart: () => void } {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(clock.now);
  const [now, setNow] = useState(startedAt);
  const seconds = Math.max(0, from - Math.round((now - startedAt) / 1000));

  useEffect(
    () => (seconds > 0 ? clock.after(1000, () => setNow(clock.now())) : undefined),
    [clock, now, seconds],
  );

  function restart(): void {
    setStartedAt(clock.now());
    setNow(clock.now());
  }
  return { seconds, restart };
}
