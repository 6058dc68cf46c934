/** The files service, keeping them in memory. */
export const createFiles = () => {
  const addresses = new Map();
  return {
    fetch: async ({ url, headers }) => {
      const response = await fetch(url, { headers });
      const blob = await response.blob();
      return {
        status: response.status,
        contentType: response.headers.get('Content-Type'),
        saveAs: async file => addresses.set(file, URL.createObjectURL(blob)),
      };
    },
    find: async file => addresses.get(file) ?? null,
  };
};
