import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

// The cache folder is the one that the share sheet may read on Android.
const pathOf = file => `${BlobUtil.fs.dirs.CacheDir}/invoices/${file}`;

/** Answers with the HTTP status. Only a whole, good reply replaces the saved file. */
const download = async ({ url, headers, file, timeout }) => {
  const response = await BlobUtil.config({ timeout }).fetch(
    'GET',
    url,
    headers,
  );
  const { status } = response.info();
  if (status === 200) {
    await BlobUtil.fs.writeFile(
      pathOf(file),
      await response.base64(),
      'base64',
    );
  }
  return status;
};

const find = async file =>
  (await BlobUtil.fs.exists(pathOf(file))) ? `file://${pathOf(file)}` : null;

const Viewer = ({ uri, onError, style }) => (
  <Pdf
    source={{ uri }}
    fitPolicy={0}
    trustAllCerts={false}
    onError={onError}
    style={style}
  />
);

export const pdf = { download, find, Viewer };
