/** /auth and /account. */
import type { AxiosInstance } from 'axios';
import { sessionSchema } from '../../../server/src/contract/accounts';
import type { AccountApi } from './backend';
import { getAuthHeaders } from './client';

export function createAccountApi(client: AxiosInstance): AccountApi {
  return {
    async registerAccount(request) {
      const response = await client.post('/auth/register', request);
      return sessionSchema.parse(response.data);
    },
    async logIn(request) {
      const response = await client.post('/auth/login', request);
      return sessionSchema.parse(response.data);
    },
    async logOut(token) {
      await client.post('/auth/logout', {}, { headers: getAuthHeaders(token) });
    },
    async requestPasswordReset(email) {
      await client.post('/auth/reset', { email });
    },
    async confirmPasswordReset(request) {
      await client.post('/auth/reset/confirm', request);
    },
    async renameAccount(token, displayName) {
      await client.patch('/account', { displayName }, { headers: getAuthHeaders(token) });
    },
    async deleteAccount(token, password) {
      await client.delete('/account', { data: { password }, headers: getAuthHeaders(token) });
    },
  };
}
