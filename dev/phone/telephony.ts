import type { Composer, Dialer } from '@/services/telephony';

import type { HostWindow } from './host-window';
import type { Overlay } from './overlay';

export function createDialer(overlay: Overlay, hostWindow: HostWindow | null): Dialer {
  return {
    async open(number) {
      hostWindow?.postMessage({ kind: 'call', to: number });
      void overlay.showCard({ title: `The dialer would show ${number}` });
    },
  };
}

export function createComposer(overlay: Overlay, hostWindow: HostWindow | null): Composer {
  return {
    async open({ to, body }) {
      hostWindow?.postMessage({ kind: 'composer', to, body });
      void overlay.showCard({ title: `The messages app would open for ${to}`, body });
      // As on Android, which never reports whether the message was sent.
      return 'unknown';
    },
  };
}
