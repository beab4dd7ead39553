import {
  type ComponentType,
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  use,
} from 'react';

import { ChunkFallbackScreen } from './chunk-fallback-screen.web';
import { type ScreenChunk, type Screens, useScreenChunk } from './use-screen-chunk.web';

const ScreenChunkContext = createContext<ScreenChunk | null>(null);

/** Downloads the deferred screens once the first screen has rendered. */
export function DeferredScreenProvider({ children }: { children: ReactNode }): ReactElement {
  return <ScreenChunkContext value={useScreenChunk()}>{children}</ScreenChunkContext>;
}

/** Not `React.lazy`, which suspends for 300 ms even if the chunk has loaded, and cannot retry. */
export function getDeferredScreen(name: keyof Screens): ComponentType {
  return memo(function DeferredScreen(): ReactElement {
    const chunk = use(ScreenChunkContext);
    if (chunk === null) throw new Error(`${name} must be inside a DeferredScreenProvider.`);
    if (chunk.screens === null) {
      return <ChunkFallbackScreen hasFailed={chunk.hasFailed} onRetry={chunk.retryLoading} />;
    }
    const LoadedScreen = chunk.screens[name];
    return <LoadedScreen />;
  });
}
