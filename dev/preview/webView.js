import { useImperativeHandle, useState } from 'react';

const Document = ({ html }) => (
  <iframe
    title="Article"
    sandbox="allow-popups allow-popups-to-escape-sandbox"
    srcDoc={`${html}<base target="_blank">`}
  />
);

// A page can't see into another site's frame, so the preview's browser never has a way back.
const Site = ({ ref, url, onChange }) => {
  const [loads, setLoads] = useState(0);
  useImperativeHandle(ref, () => ({ reload: () => setLoads(loads + 1) }));
  return (
    <iframe
      key={loads}
      title="Site"
      src={url}
      onLoad={() => onChange({ isLoading: false })}
    />
  );
};

export const webView = { Document, Site };
