import Pdf from 'react-native-pdf';

const Viewer = ({ uri, onError, style }) => (
  <Pdf
    source={{ uri }}
    fitPolicy={0}
    trustAllCerts={false}
    onError={onError}
    style={style}
  />
);

export const pdf = { Viewer };
