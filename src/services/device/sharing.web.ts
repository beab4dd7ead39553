import type { Sharing } from '@/services/services';

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
}

export const sharing: Sharing = {
  copyText: async (text) => navigator.clipboard.writeText(text),
  shareText: 'share' in navigator ? shareText : null,
};
