// UPC, EAN and GTIN are one number at different lengths. They are compared as 14 digits.

export const withCheckDigit = body => {
  const weighted = [...body]
    .reverse()
    .reduce(
      (total, digit, place) => total + Number(digit) * (place % 2 ? 1 : 3),
      0,
    );
  return body + ((10 - (weighted % 10)) % 10);
};

const isIntact = digits => withCheckDigit(digits.slice(0, -1)) === digits;

// The seventh digit of a UPC-E says where its zeros were taken out.
const expandUpcE = code => {
  const [system, a, b, c, d, e, kind, check] = code;
  if (kind <= '2') {
    return `${system}${a}${b}${kind}0000${c}${d}${e}${check}`;
  }
  if (kind === '3') {
    return `${system}${a}${b}${c}00000${d}${e}${check}`;
  }
  if (kind === '4') {
    return `${system}${a}${b}${c}${d}00000${e}${check}`;
  }
  return `${system}${a}${b}${c}${d}${e}0000${kind}${check}`;
};

/** The 14-digit form of a UPC, EAN or GTIN, or null if the text is none or its check digit is wrong. */
export const toGtin = text => {
  if (!/^(\d{8}|\d{12,14})$/.test(text)) {
    return null;
  }
  const readings = /^[01]\d{7}$/.test(text) ? [expandUpcE(text), text] : [text];
  return readings.find(isIntact)?.padStart(14, '0') ?? null;
};

/** Every length at which a catalog may hold this GTIN. */
export const gtinSpellings = gtin =>
  [14, 13, 12, 8]
    .map(length => gtin.slice(-length))
    .filter(spelling => spelling.padStart(14, '0') === gtin);

/** The GTIN of what is inside a case, or null if this is not a case's GTIN. */
export const unitGtinOf = gtin =>
  gtin.startsWith('0') ? null : withCheckDigit(`0${gtin.slice(1, 13)}`);

/** The ten NDC digits that a drug's GTIN carries, or null for other goods. */
export const ndcDigitsOf = gtin =>
  gtin.startsWith('003') ? gtin.slice(3, 13) : null;
