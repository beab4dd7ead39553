import { Platform } from 'react-native';

import { isRole, type PhoneCommand, type PhoneMessage, type Role } from '../protocol';

/** The rehearsal page around the app or, outside a frame, the app's own browser window. */
export interface HostWindow {
  /** Null outside the rehearsal page. */
  role: Role | null;
  postMessage(message: PhoneMessage): void;
  onCommand(listener: (command: PhoneCommand) => void): void;
}

function createHostWindow(): HostWindow {
  return {
    // Unlike a query parameter, a frame's name survives navigation and reloads.
    role: isRole(window.name) ? window.name : null,
    postMessage: (message) => window.parent.postMessage(message, '*'),
    onCommand(listener) {
      window.addEventListener('message', (event: MessageEvent<PhoneCommand>) => {
        if (event.source === window.parent) listener(event.data);
      });
    },
  };
}

/** Null on a phone. */
export const hostWindow = Platform.OS === 'web' ? createHostWindow() : null;
