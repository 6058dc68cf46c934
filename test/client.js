/** Each verb answers `{ status, headers, body }`. */
export const apiClient = (origin, token) => {
  const send = async (method, path, data, headers) => {
    const isForm = data instanceof FormData;
    const response = await fetch(origin + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof data === 'string' ? data : JSON.stringify(data),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  };

  return {
    send,
    get: (path, headers) => send('GET', path, undefined, headers),
    post: (...request) => send('POST', ...request),
    put: (...request) => send('PUT', ...request),
    patch: (...request) => send('PATCH', ...request),
    delete: (path, headers) => send('DELETE', path, undefined, headers),
  };
};

/** The body of a reply that set-up depends on. Throws if the request was refused. */
export const bodyOf = async request => {
  const { status, body } = await request;
  if (status >= 400) {
    throw new Error(`${status}: ${body.message}`);
  }
  return body;
};
