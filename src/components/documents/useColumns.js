import sumBy from 'lodash/sumBy';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../styles/type';

// With the card's margins. Any less, and most drug names would take three lines.
const ROOM_FOR_NAMES = 340;

/**
 * @typedef {object} Column
 * @property {string} key - Names its cell in a line's `cells`.
 * @property {string} title
 * @property {number} width - At the usual text size.
 * @property {'flex-start' | 'center' | 'flex-end'} [align] - The end, unless given.
 * @property {'top' | 'bottom'} [corner] - Where its cell goes if there is no room for columns. Without one, it is left out.
 */

/** The columns, each with the `style` of its cells, or null on a phone or with large text. */
const useColumns = columns => {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  if (width < (ROOM_FOR_NAMES + sumBy(columns, 'width')) * scale) {
    return null;
  }
  return columns.map(({ align = 'flex-end', ...column }) => ({
    ...column,
    style: { width: column.width * scale, alignItems: align },
  }));
};

export default useColumns;
