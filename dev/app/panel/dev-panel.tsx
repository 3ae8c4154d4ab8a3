import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { SWITCH_LABELS, type HandedOver, type StandInState, type Switch } from '../stand-in-state';
import { LatestCode, type ReadLatestCode } from './latest-code';
import './dev-panel.css';

const SWITCHES = Object.entries(SWITCH_LABELS) as [Switch, string][];

interface DevPanelProps {
  state: StandInState;
  readLatestCode: ReadLatestCode | null;
}

function LastMessage({ message }: { message: HandedOver | undefined }): ReactNode {
  if (!message) return <p>None yet</p>;
  return (
    <>
      <p>
        <b data-testid="app">{message.app}</b>
        {' to '}
        {message.phone ? <b data-testid="phone">{message.phone}</b> : 'a chat that the user picks'}
      </p>
      <pre data-testid="text">{message.text}</pre>
    </>
  );
}

function Sheet({ state, readLatestCode }: DevPanelProps): ReactNode {
  const snapshot = useSyncExternalStore(state.subscribe, state.read);
  return (
    <div className="sheet">
      {readLatestCode && <LatestCode read={readLatestCode} />}
      <section>
        <h2>Last message handed over</h2>
        <LastMessage message={snapshot.lastMessage} />
      </section>
      <section>
        <h2>Stand-ins</h2>
        {SWITCHES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={snapshot[name] ?? false}
              onChange={(event) => state.change({ [name]: event.target.checked })}
            />
            {label}
          </label>
        ))}
        {snapshot.settingsOpened && <p data-testid="settings">The app opened Settings</p>}
      </section>
    </div>
  );
}

function DevPanel(props: DevPanelProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <aside aria-label="Dev panel">
      <button type="button" aria-expanded={open} onClick={() => setOpen(!open)}>
        Dev panel
      </button>
      {open && <Sheet {...props} />}
    </aside>
  );
}

/** The panel gets a strip of its own above the app, so that its tab covers nothing. */
export function mountDevPanel(props: DevPanelProps): void {
  const strip = document.createElement('div');
  strip.id = 'dev-panel';
  document.body.append(strip);
  createRoot(strip).render(<DevPanel {...props} />);
}
