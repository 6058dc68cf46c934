export const MAX_QTY = 9999;
export const MAX_COUNT = 99_999;
export const MAX_LINES = 5000;
export const MAX_RECEIPT_PACKS = 20_000;
export const MAX_CHARGES = 100;
export const MAX_RETURN_LINES = 500;
export const MAX_ORDER_TOTAL = '10000000.00';
export const LOW_STOCK = 10;

export const MAX_COPIES = 99;
export const MAX_LABELS = 500;
export const MAX_RETAIL_PRICE = '99999.99';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_CODE_LENGTH = 500;

export const MAX_UPLOAD_BYTES = 5 * 2 ** 20;
export const UPLOAD_TOO_LARGE =
  'The file is larger than 5 MB. Split it into smaller files.';

export const MAX_NAME_LENGTH = 80;
export const MAX_PO_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_ERROR_TEXT_LENGTH = 4000;

export const MAX_PAGE_SIZE = 200;
export const MAX_IDS_IN_A_QUERY = 50;
export const MAX_WRITES_AT_ONCE = 100;

/** How long the server remembers that it has applied a write. */
export const IDEMPOTENCY_DAYS = 90;
