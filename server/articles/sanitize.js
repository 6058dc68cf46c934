// A long newsletter takes a while, so this runs on a worker thread.
import sanitizeHtml from 'sanitize-html';

const SAFE_HTML = {
  allowedTags: [...sanitizeHtml.defaults.allowedTags, 'img'],
  allowedAttributes: {
    a: ['href'],
    img: ['src', 'alt'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
  allowedSchemesByTag: { img: ['https'] },
  allowProtocolRelative: false,
};

export const sanitizeAll = bodies =>
  bodies.map(body => sanitizeHtml(body, SAFE_HTML));
