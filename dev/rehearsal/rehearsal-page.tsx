import { TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ROLES } from '../protocol';
import { ActivityLog } from './activity-log';
import { PhonePanel } from './phone-panel';
import { PushControl } from './push-control';
import type { Rehearsal } from './rehearsal';

export function RehearsalPage({ rehearsal }: { rehearsal: Rehearsal }): ReactElement {
  const isHubReachable = useStore(rehearsal.state, (state) => state.isHubReachable);
  return (
    <main>
      <div className="sidebar">
        <header>
          <h1>Nearhand rehearsal</h1>
          <p className="muted">The real app and server. Nothing leaves this machine.</p>
        </header>
        {isHubReachable ? null : (
          <p role="alert" className="notice">
            <TriangleAlert size={20} />
            <span>
              The server has stopped. Start it with <code>npm run dev</code>.
            </span>
          </p>
        )}
        <ol className="card steps">
          <li>Press Test login above each phone.</li>
          <li>As the caller, hold the red button for 2 seconds.</li>
          <li>As the volunteer, accept the request.</li>
          <li>As the caller, see who is coming, then cancel.</li>
        </ol>
        <PushControl rehearsal={rehearsal} />
        <ActivityLog rehearsal={rehearsal} />
      </div>
      {ROLES.map((role) => (
        <PhonePanel key={role} rehearsal={rehearsal} role={role} />
      ))}
    </main>
  );
}
