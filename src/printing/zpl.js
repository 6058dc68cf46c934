// Under ^FH, any byte can be written as _ and two hex digits. That keeps ^ and ~ in a name
// from being commands, and keeps the whole label ASCII.
const escape = text =>
  text
    .replace(
      /[_^~\\]/g,
      mark => `_${mark.charCodeAt(0).toString(16).toUpperCase()}`,
    )
    .replace(/[^ -~]+/g, others =>
      encodeURIComponent(others).replace(/%/g, '_'),
    );

const field = text => `^FH^FD${escape(text)}^FS`;

/** One label. ^CI28 selects UTF-8, and ^JZN stops the printer from redoing a failed label by itself. */
export const toZpl = ({ width, height, texts, barcode }) =>
  [
    `^XA^CI28^JZN^PW${width}^LL${height}^LH0,0`,
    ...texts.map(
      text =>
        `^FO${text.x},${text.y}^A0N,${text.height},${text.height}${field(text.text)}`,
    ),
    `^FO${barcode.x},${barcode.y}^BY${barcode.module}^BCN,${barcode.height},N,N,N,A${field(barcode.text)}`,
    '^PQ1^XZ',
  ].join('');
