import { routes } from '@haulgate/backend/routes/index';

const matchers = routes.map((route) => ({
  route,
  pattern: new RegExp(`^${route.call.replace(':id', '[0-9a-fA-F-]{36}')}(\\?|$)`),
}));

/** Every answer in every test is held to the schema that /openapi.json publishes for it. */
function checkAgainstContract(method, path, body) {
  matchers.find(({ pattern }) => pattern.test(`${method} ${path}`)).route.reply.parse(body);
}

export function overHttp(origin, options = {}) {
  return async ({ method, path, body, token, headers }) => {
    const response = await (options.fetch ?? fetch)(`${origin}/api/v1${path}`, {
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

/** `call` answers whatever came back. The verbs expect success, and answer the body. */
export function apiClient(send, token?) {
  const call = (method, path, body?, headers?) => send({ method, path, body, token, headers });
  const verb = (method) => async (path, body?) => {
    const answer = await call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  return {
    call,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export const outcome = ({ status, body }) => (status < 300 ? 'ok' : `${status} ${body.code}`);

export const tally = (answers) =>
  answers
    .map(outcome)
    .reduce((counts, name) => ({ ...counts, [name]: (counts[name] ?? 0) + 1 }), {});
