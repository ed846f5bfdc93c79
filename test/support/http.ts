import { routes } from '@haulgate/backend/routes/index';

const matchers = routes.map((route) => ({
  route,
  pattern: new RegExp(`^${route.call.replace(':id', '[0-9a-fA-F-]{36}')}(\\?|$)`),
}));

/** Every answer in every test is held to the schema that /openapi.json publishes for it. */
export function checkAgainstContract(method, path, body) {
  matchers.find(({ pattern }) => pattern.test(`${method} ${path}`)).route.reply.parse(body);
}

export function overHttp(origin, options = {}) {
  return async ({ method, path, body, token, headers }) => {
    const response = await fetch(`${origin}/api/v1${path}`, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
        ...headers,
      },
    });
    const answer = response.status === 204 ? undefined : await response.json();
    if (response.status === 200) checkAgainstContract(method, path, answer);
    return { status: response.status, body: answer, headers: response.headers };
  };
}
