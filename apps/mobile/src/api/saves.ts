/** /save. */
import type { AxiosInstance } from 'axios';
import { cloudSaveSchema, putSaveResponseSchema } from '../../../server/src/contract/saves';
import type { SaveApi } from './backend';
import { getAuthHeaders } from './client';
import { compressJson } from './compressJson';
import { hasStatus, HTTP_STATUS } from './errors';

const GZIP_JSON_HEADERS = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

export function createSaveApi(client: AxiosInstance): SaveApi {
  return {
    async getSave(token) {
      try {
        const response = await client.get('/save', { headers: getAuthHeaders(token) });
        return cloudSaveSchema.parse(response.data);
      } catch (error) {
        if (hasStatus(error, HTTP_STATUS.notFound)) {
          return null;
        }
        throw error;
      }
    },
    async putSave(token, request) {
      const response = await client.put('/save', await compressJson(request), {
        headers: { ...getAuthHeaders(token), ...GZIP_JSON_HEADERS },
      });
      return putSaveResponseSchema.parse(response.data);
    },
    async deleteSave(token) {
      await client.delete('/save', { headers: getAuthHeaders(token) });
    },
  };
}
