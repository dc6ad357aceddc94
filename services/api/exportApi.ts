import { strFromU8 } from 'fflate';
import { parseJson } from '../../domain/values/json';
import type { DownloadResponse } from '../../platform/files';
import { createRequestContext } from './apiContext';
import { baseApi } from './baseApi';

const EXPORT_TIMEOUT_MS = 120_000;

export const exportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Streams the export to a temporary file, without holding it in memory. */
    downloadExport: build.mutation<{ uri: string }, { fileName: string }>({
      queryFn: async ({ fileName }, api) => {
        const { platform, headers, handleErrorResponse, handleNetworkError } =
          createRequestContext(api);
        const { config, files } = platform;
        const url = `${config.apiUrl}/export`;
        let response: DownloadResponse;
        try {
          response = await files.downloadFile({
            url,
            headers,
            fileName,
            timeoutMs: EXPORT_TIMEOUT_MS,
          });
        } catch {
          return handleNetworkError();
        }
        const { status, uri } = response;
        if (status === 200) {
          return { data: { uri } };
        }
        const body = parseJson(strFromU8(await files.readBytes(uri)));
        await files.deleteTemporaryFile(uri);
        return handleErrorResponse({ status, body });
      },
    }),
  }),
});
