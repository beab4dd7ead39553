import { useEffect, useState } from 'react';

const DEFAULT_ROOT_FONT_SIZE = 16;

function readFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** The browser's font size setting. react-native-web always reports a `fontScale` of 1. */
export function useFontScaleSetting(): number {
  const [fontScale, setFontScale] = useState(readFontScale);

  // No event reports a change of the setting, but it resizes an element that is 1rem wide.
  useEffect(() => {
    const probe = document.createElement('div');
    probe.style.cssText = 'position: absolute; width: 1rem';
    document.body.append(probe);
    const observer = new ResizeObserver(() => setFontScale(readFontScale()));
    observer.observe(probe);
    return () => {
      observer.disconnect();
      probe.remove();
    };
  }, []);

  return fontScale;
}
