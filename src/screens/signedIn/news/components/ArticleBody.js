import escape from 'lodash/escape';
import useServices from '../../../../hooks/device/useServices';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { openOutside } from '../../../../utils/links';
import { formatDay } from '../../../../utils/time';

// "-apple-system-body" makes iOS follow the system's font size, as Android does by itself.
const toHtml = ({ title, publishedAt, body }) => `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src https:; style-src 'unsafe-inline'">
<style>
  html { font: 17px sans-serif; font: -apple-system-body; }
  body { max-width: 40em; margin: auto; padding: 4px 20px 24px; line-height: 1.5; color: ${colors.ink}; overflow-wrap: break-word; }
  h1 { margin-bottom: 4px; font-size: 1.4em; line-height: 1.25; }
  h2, h3 { margin-bottom: -0.6em; font-size: 1.05em; }
  time { color: ${colors.secondary}; }
  a { color: ${colors.orangeText}; }
  img { max-width: 100%; }
  table { width: 100%; margin-top: 1em; border-collapse: collapse; }
  td, th { padding: 6px 0; border-bottom: 1px solid ${colors.line}; text-align: left; }
</style>
<h1>${escape(title)}</h1>
<time>${formatDay(publishedAt)}</time>
${body}`;

const mayLoad = url => {
  openOutside(url);
  return url === 'about:blank';
};

const ArticleBody = ({ article }) => {
  const { webView } = useServices();
  return (
    <webView.Document
      html={toHtml(article)}
      mayLoad={mayLoad}
      style={layout.fill}
    />
  );
};

export default ArticleBody;
