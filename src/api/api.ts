import { type AccountApi, createAccountApi } from './account';
import { openAlertStream, type StreamHandlers } from './alert-stream';
import { type ApiDependencies, createClient } from './client';
import { type CountryApi, createCountryApi } from './country';
import { createGroupsApi, type GroupsApi } from './groups';
import { createHistoryApi, type HistoryApi } from './history';
import { createIncidentsApi, type IncidentsApi } from './incidents';

export interface Api {
  account: AccountApi;
  country: CountryApi;
  groups: GroupsApi;
  history: HistoryApi;
  incidents: IncidentsApi;
  openAlertStream(handlers: StreamHandlers): () => void;
}

export function createApi(dependencies: ApiDependencies): Api {
  const send = createClient(dependencies);
  return {
    account: createAccountApi(send),
    country: createCountryApi(send),
    groups: createGroupsApi(send),
    history: createHistoryApi(send),
    incidents: createIncidentsApi(send),
    openAlertStream: (handlers) => openAlertStream(dependencies, handlers),
  };
}
