import axios from 'axios';

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: object;
  token?: string;
}

/** The backend, as the app sees it. `send` rejects only when no answer came. */
export interface Server {
  send: (call: Call) => Promise<{ status: number; body: unknown }>;
  openSocket: () => Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;
}

export const timeoutMs = 15_000;

export function httpServer(baseURL: string): Server {
  const http = axios.create({
    baseURL,
    timeout: timeoutMs,
    withCredentials: true,
    validateStatus: null,
  });
  return {
    async send({ method, path, query, body, token }) {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const { status, data } = await http.request<unknown>({
        method,
        url: path,
        params: query,
        data: body,
        headers,
      });
      return { status, body: data };
    },
    openSocket: () => new WebSocket(`${baseURL.replace(/^http/, 'ws')}/live`),
  };
}
