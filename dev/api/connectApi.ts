import { strToU8 } from 'fflate';
import { parseJson } from '../../domain/values/json';
import { UploadError } from '../../platform/uploader';
import type { TestPlatform } from '../testing/createTestPlatform';
import type { ApiResponse, InMemoryApi } from './inMemoryApi';

/** Sends the fetches, uploads and downloads of `platform` to `api` while it is online. */
export function connectApi(api: InMemoryApi, platform: TestPlatform): void {
  async function sendRequest(
    method: string,
    url: string,
    headers: HeadersInit,
    body?: unknown,
  ): Promise<ApiResponse> {
    if (!platform.networkStatus.isOnline()) {
      throw new UploadError('network');
    }
    const { pathname: path, searchParams } = new URL(url);
    const token = new Headers(headers).get('authorization')?.replace('Bearer ', '') ?? null;
    const query = Object.fromEntries(searchParams);
    const response = await api.sendRequest({ method, path, query, token, body });
    if (typeof response === 'string') {
      throw new UploadError(response);
    }
    return response;
  }

  globalThis.fetch = async (input, init) => {
    const request = input instanceof Request ? input : new Request(input, init);
    const requestBody = parseJson(await request.text());
    const { body, ...response } = await sendRequest(
      request.method,
      request.url,
      request.headers,
      requestBody,
    );
    return new Response(body === '' ? null : body, response);
  };
  platform.uploader.uploadImage.mockImplementation(({ url, headers, imageUri, fields }) =>
    sendRequest('POST', url, headers, { imageUri, ...fields }),
  );
  platform.files.downloadFile.mockImplementation(async ({ url, headers, fileName }) => {
    const { status, body } = await sendRequest('GET', url, headers);
    const uri = `file:///tmp/${fileName}`;
    platform.files.contentByUri.set(uri, strToU8(body));
    return { status, uri };
  });
}
