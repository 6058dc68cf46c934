import BlobUtil from 'react-native-blob-util';

// The cache folder is the one that the share sheet may read on Android.
const pathOf = file => `${BlobUtil.fs.dirs.CacheDir}/invoices/${file}`;

const fetchFile = async ({ url, headers, timeout }) => {
  const response = await BlobUtil.config({ timeout }).fetch(
    'GET',
    url,
    headers,
  );
  const info = response.info();
  return {
    status: info.status,
    contentType: new Headers(info.headers).get('Content-Type'),
    saveAs: async file =>
      BlobUtil.fs.writeFile(pathOf(file), await response.base64(), 'base64'),
  };
};

const find = async file =>
  (await BlobUtil.fs.exists(pathOf(file))) ? `file://${pathOf(file)}` : null;

export const files = { fetch: fetchFile, find };
