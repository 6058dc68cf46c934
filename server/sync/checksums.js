// SQL for the checksum of one row, and of the rows that belong to it.
import { hash } from 'node:crypto';

// Two edits may have one updatedAt, and the portal may edit the lines and leave the order's row alone.
export const DRAFT = `CRC32(CONCAT_WS(' ', orders.id, updatedAt, name, poNumber, note,
  (SELECT SUM(CRC32(productId) * qty) FROM order_lines WHERE orderId = orders.id)))`;

export const INVOICE_LINE =
  "CRC32(CONCAT_WS(' ', productId, qtyShipped, unitPrice, toteId))";

/** Of all that are open `:now`, and their products. */
export const EVERY_RECALL = `SELECT CONCAT_WS(' ',
  (SELECT SUM(checksum) FROM articles WHERE kind = 'recall' AND isTerminated = FALSE AND publishedAt <= :now),
  (SELECT SUM(CRC32(CONCAT(articleId, productId))) FROM article_products))`;

/** A short text that changes when any of the parts does. */
export const versionOf = (...parts) =>
  hash('sha1', JSON.stringify(parts), 'base64url').slice(0, 8);
