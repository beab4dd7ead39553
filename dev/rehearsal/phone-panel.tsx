import { Check, LogIn, MapPin, Wifi, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type Role, TEST_ACCOUNTS } from '../protocol';
import { POSITION_OPTIONS } from './position-options';
import type { Rehearsal } from './rehearsal';

interface PhoneProps {
  rehearsal: Rehearsal;
  role: Role;
}

function TestLogin({ rehearsal, role }: PhoneProps): ReactElement {
  const loginStatus = useStore(rehearsal.state, (state) => state[role].loginStatus);
  if (loginStatus === 'signedIn') {
    return (
      <p className="signed-in">
        <Check size={18} /> Signed in
      </p>
    );
  }
  return (
    <button
      className="primary"
      disabled={loginStatus === 'loading' || loginStatus === 'signingIn'}
      onClick={() => void rehearsal.signIn(role)}
    >
      <LogIn size={18} /> Test login
    </button>
  );
}

function ConditionControls({ rehearsal, role }: PhoneProps): ReactElement {
  const { position, isOnline } = useStore(rehearsal.state, (state) => state[role].conditions);
  return (
    <div className="row">
      <label className="position">
        <MapPin size={18} />
        <select
          aria-label="Position"
          value={POSITION_OPTIONS.findIndex((option) => option.position === position)}
          onChange={({ target }) =>
            rehearsal.updateConditions(role, {
              position: POSITION_OPTIONS[target.selectedIndex]?.position ?? null,
            })
          }
        >
          {POSITION_OPTIONS.map(({ label }, index) => (
            <option key={label} value={index}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <button
        role="switch"
        aria-checked={isOnline}
        onClick={() => rehearsal.updateConditions(role, { isOnline: !isOnline })}
      >
        Network
        <span className="switch-track">{isOnline ? <Wifi /> : <WifiOff />}</span>
      </button>
    </div>
  );
}

export function PhonePanel({ rehearsal, role }: PhoneProps): ReactElement {
  const loginStatus = useStore(rehearsal.state, (state) => state[role].loginStatus);
  const { firstName } = TEST_ACCOUNTS[role];
  return (
    <section className="phone" aria-label={firstName}>
      <div className="row">
        <h2>{firstName}</h2>
        <TestLogin rehearsal={rehearsal} role={role} />
      </div>
      <ConditionControls rehearsal={rehearsal} role={role} />
      {loginStatus === 'failed' ? (
        <p role="alert" className="notice">
          The test login failed. Switch the network on and try again.
        </p>
      ) : null}
      <div className="device">
        {loginStatus === 'loading' ? (
          <p className="muted">Loading the app. The first time takes up to a minute.</p>
        ) : null}
        <iframe
          name={role}
          title={`${firstName}’s phone`}
          src={rehearsal.appUrl}
          allow="autoplay; clipboard-write; screen-wake-lock"
        />
      </div>
    </section>
  );
}
