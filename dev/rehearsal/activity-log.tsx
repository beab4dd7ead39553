import type { PushPayload } from '@nearhand/domain/contract/alerts';
import { Bell, Inbox, type LucideIcon, Mail, MessageSquare, Phone } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { isRole, type PushMode } from '../protocol';
import type { Activity, LogEntry, Rehearsal } from './rehearsal';

const PUSH_TITLES: Record<PushMode, string> = {
  deliver: 'Push',
  delay: 'Delayed push',
  drop: 'Dropped push',
};

function describePush(payload: PushPayload): string {
  switch (payload.kind) {
    case 'alert':
      return `${payload.isTest ? 'Test alarm' : 'Alert'} near ${payload.lat}, ${payload.lon}`;
    case 'changed':
      return 'The alert has changed';
    case 'ended':
      return `The alert has ended: ${payload.status}`;
  }
}

function describeActivity(activity: Activity): { Icon: LucideIcon; title: string; detail: string } {
  switch (activity.kind) {
    case 'mail':
      return { Icon: Mail, title: `Mail to ${activity.to}`, detail: activity.subject };
    case 'text':
      return { Icon: MessageSquare, title: `Text to ${activity.to}`, detail: activity.body };
    case 'composer':
      return { Icon: MessageSquare, title: `Draft text to ${activity.to}`, detail: activity.body };
    case 'call':
      return {
        Icon: Phone,
        title: `Call to ${activity.to}`,
        detail: `From the ${activity.from}’s phone`,
      };
    case 'push': {
      const recipient = isRole(activity.to) ? `the ${activity.to}` : 'another phone';
      const title = `${PUSH_TITLES[activity.mode]} to ${recipient}`;
      return { Icon: Bell, title, detail: describePush(activity.payload) };
    }
  }
}

function LogRow({ entry: { activity, time } }: { entry: LogEntry }): ReactElement {
  const { Icon, title, detail } = describeActivity(activity);
  return (
    <li>
      <Icon />
      <strong>{title}</strong>
      <time className="muted">{time.toLocaleTimeString('en-GB')}</time>
      <p className="muted">{detail}</p>
    </li>
  );
}

export function ActivityLog({ rehearsal }: { rehearsal: Rehearsal }): ReactElement {
  const entries = useStore(rehearsal.state, (state) => state.entries);
  return (
    <section className="card log">
      <div className="row">
        <h2 id="log">What went out</h2>
        <button disabled={entries.length === 0} onClick={rehearsal.clearLog}>
          Clear
        </button>
      </div>
      <div role="log" aria-labelledby="log" tabIndex={0}>
        {entries.length === 0 ? (
          <p className="empty muted">
            <Inbox size={32} /> Mails, texts, calls and pushes appear here.
          </p>
        ) : (
          <ul>
            {entries.map((entry) => (
              <LogRow key={entry.id} entry={entry} />
            ))}
          </ul>
        )}
      </div>
    </section>
  );
}
