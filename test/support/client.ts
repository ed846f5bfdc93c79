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
