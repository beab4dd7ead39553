import { type ReactElement, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';

const APP_NAME = 'Nearhand';

/** Keeps the document's title equal to the main heading, until the returned function is called. */
function syncDocumentTitle(container: HTMLElement): () => void {
  function updateTitle(): void {
    const heading = container.querySelector('h1')?.textContent ?? APP_NAME;
    const title = heading === APP_NAME ? APP_NAME : `${heading} · ${APP_NAME}`;
    if (document.title !== title) document.title = title;
  }
  updateTitle();
  const observer = new MutationObserver(updateTitle);
  observer.observe(container, { subtree: true, childList: true, characterData: true });
  return () => observer.disconnect();
}

/** The focus is not lost while it is in the tab bar, a sheet or a field with `autoFocus`. */
function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || Boolean(activeElement?.closest('[inert], [aria-hidden=true]'));
}

/**
 * Does what a phone's navigator does by itself: a covered screen is out of the keyboard's reach,
 * a new screen takes the focus, and going back returns the focus to where it was.
 */
export function ScreenContainer(props: ViewProps): ReactElement {
  const isScreenFocused = useIsScreenFocused();
  const containerRef = useRef<HTMLElement>(null);
  const lastFocusedElement = useRef<HTMLElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!isScreenFocused || container === null) return undefined;
    if (isFocusLost()) lastFocusedElement.current?.focus({ preventScroll: true });
    if (isFocusLost()) container.focus({ preventScroll: true });
    return syncDocumentTitle(container);
  }, [isScreenFocused]);

  return (
    <main
      ref={containerRef}
      tabIndex={-1}
      inert={!isScreenFocused}
      onFocus={({ target }) => {
        if (target.closest('dialog') === null) lastFocusedElement.current = target;
      }}
      style={{ display: 'flex', flex: 1, minHeight: 0, outline: 'none' }}
    >
      <View className="flex-1 bg-page" {...props} />
    </main>
  );
}
