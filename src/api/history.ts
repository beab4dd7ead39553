import { type History, historySchema } from '@nearhand/domain/contract/history';

import type { SendRequest } from './client';

export interface HistoryApi {
  listEntries(): Promise<History>;
  deleteEntry(id: string): Promise<void>;
}

export function createHistoryApi(send: SendRequest): HistoryApi {
  return {
    listEntries: () => send({ method: 'GET', path: '/history', schema: historySchema }),
    deleteEntry: (id) => send({ method: 'DELETE', path: `/history/${encodeURIComponent(id)}` }),
  };
}
