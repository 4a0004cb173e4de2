import createClient, { type Client } from 'openapi-fetch';

import type { Adapters } from '~/platform/adapters';

import type { paths } from './schema';

export type ApiClient = Client<paths>;

export function createApiClient({ apiUrl, fetch }: Pick<Adapters, 'apiUrl' | 'fetch'>): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch });
}
