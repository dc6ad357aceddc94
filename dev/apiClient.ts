import { readFile } from 'node:fs/promises';
import { IMAGE_FIELD_NAME } from '../platform/uploader';
import type { Photo, SyncRequest, SyncResponse } from '../services/api/generated';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the real API from Node, for the seed and the end-to-end tests. */
export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    private readonly token?: string,
  ) {}

  /** Sends `body` as JSON and resolves to the response's JSON. Rejects unless the status is 2xx. */
  request<Result = void>(method: HttpMethod, path: string, body?: unknown): Promise<Result> {
    const json = new Blob([JSON.stringify(body)], { type: 'application/json' });
    return this.send(method, path, body === undefined ? undefined : json);
  }

  async uploadPhoto(filePath: string): Promise<Photo> {
    const form = new FormData();
    const image = new Blob([await readFile(filePath)], { type: 'image/jpeg' });
    form.append(IMAGE_FIELD_NAME, image, 'photo.jpg');
    return this.send('POST', '/media', form);
  }

  /** Pushes `changes` and pulls from cursor 0. Rejects when the server rejects a record. */
  async syncLogbook(changes: Partial<SyncRequest> = {}): Promise<SyncResponse> {
    const request: SyncRequest = { cursor: 0, ...changes };
    const response = await this.request<SyncResponse>('POST', '/brews/sync', request);
    if (response.rejections.length > 0) {
      throw new Error(`POST /brews/sync rejected ${JSON.stringify(response.rejections)}`);
    }
    return response;
  }

  private async send<Result>(method: HttpMethod, path: string, body?: BodyInit): Promise<Result> {
    const headers = this.token ? { Authorization: `Bearer ${this.token}` } : undefined;
    const response = await fetch(this.apiUrl + path, { method, headers, body });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} responded with status ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
