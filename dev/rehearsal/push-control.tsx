import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PUSH_DELAY_SECONDS, PUSH_MODES, type PushMode } from '../protocol';
import type { Rehearsal } from './rehearsal';

const LABELS: Record<PushMode, string> = {
  deliver: 'Deliver',
  delay: `Delay ${PUSH_DELAY_SECONDS} s`,
  drop: 'Drop',
};

export function PushControl({ rehearsal }: { rehearsal: Rehearsal }): ReactElement {
  const pushMode = useStore(rehearsal.state, (state) => state.pushMode);
  return (
    <section className="card">
      <div className="row">
        <h2 id="pushes">Pushes</h2>
        <div role="radiogroup" aria-labelledby="pushes" className="segments">
          {PUSH_MODES.map((mode) => (
            <label key={mode}>
              <input
                type="radio"
                name="push-mode"
                checked={mode === pushMode}
                onChange={() => void rehearsal.setPushMode(mode)}
              />
              {LABELS[mode]}
            </label>
          ))}
        </div>
      </div>
      <p className="muted">An open app also hears the server’s stream, so it misses no alert.</p>
    </section>
  );
}
