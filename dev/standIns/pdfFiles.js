/** The `download` and `find` of the pdf service, keeping files in memory. */
export const createPdfFiles = () => {
  const addresses = new Map();
  return {
    download: async ({ url, headers, file }) => {
      const response = await fetch(url, { headers });
      if (response.ok) {
        addresses.set(file, URL.createObjectURL(await response.blob()));
      }
      return response.status;
    },
    find: async file => addresses.get(file) ?? null,
  };
};
