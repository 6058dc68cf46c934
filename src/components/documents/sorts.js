// The orders that most documents offer. Each is a label, and a function that answers with the lines in that order.
import orderBy from 'lodash/orderBy';

// Numbers are padded, so that 5 MG comes before 10 MG.
const nameKey = ({ product }) =>
  product.name
    .toUpperCase()
    .replace(/\d+(\.\d+)?/g, number => Number(number).toFixed(4).padStart(12));

export const BY_NAME = { Name: lines => orderBy(lines, nameKey) };

export const BY_TOTAL = {
  'Largest total': lines =>
    orderBy(lines, line => Number(line.extendedPrice), 'desc'),
};
