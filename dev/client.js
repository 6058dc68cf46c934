/** Calls the API as the holder of `token`, and throws if it is refused. */
export const clientFor = (origin, token) => async (method, path, body) => {
  const response = await fetch(origin + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  if (!response.ok) {
    throw new Error(`${method} ${path}: ${reply.message}`);
  }
  return reply;
};
