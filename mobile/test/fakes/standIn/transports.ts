import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { DownloadRequest } from '../../../src/services/FileDownloader';
import type { FileResponse } from '../FakeFileDownloader';
import type { StandInServer } from '../StandInServer';

function parseRequest(urlText: string, authorization: unknown) {
  const url = new URL(urlText);
  return {
    serverUrl: url.origin,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    accessToken:
      typeof authorization === 'string'
        ? authorization.replace('Bearer ', '')
        : null,
  };
}

export function createAxiosAdapter(server: StandInServer): AxiosAdapter {
  return async config => {
    const { status, body } = await server.handleRequest({
      ...parseRequest(axios.getUri(config), config.headers.Authorization),
      method: String(config.method).toUpperCase(),
      body: config.data && JSON.parse(config.data),
      timeoutMs: Number(config.timeout),
    });
    const response = {
      status,
      statusText: '',
      data: body,
      headers: {},
      config,
    };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

export async function fetchFile(
  server: StandInServer,
  { url, headers, timeoutMs }: DownloadRequest,
): Promise<FileResponse> {
  const { status, contentType, body } = await server.handleRequest({
    ...parseRequest(url, headers.Authorization),
    method: 'GET',
    body: undefined,
    timeoutMs,
  });
  return { statusCode: status, contentType, content: body };
}
