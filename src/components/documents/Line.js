import { printedCode } from '@amberline/rules/barcodes';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { colors, tones } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import { dotted } from '../../utils/text';
import SwipeToDelete from '../controls/SwipeToDelete';
import Text from '../display/Text';
import { packageOf } from '../products/ProductTitle';
import { ProductColumn, StackedDetails, StackedTitle } from './LineProduct';
import useColumns from './useColumns';

const Cell = ({ children }) =>
  ['string', 'number'].includes(typeof children) ? (
    <Text>{children}</Text>
  ) : (
    children
  );

/**
 * One row of a document: a `product`, or a `name` and `detail` where there is none, and its `cells`
 * by the keys of `columns`. Where there is no room for columns, `summary` says what is left out.
 * `badges` are Badges' props, a `tone` tints the row, and the children go under it.
 */
const Line = ({
  columns,
  cells,
  product,
  name = product.name,
  detail = product && dotted(packageOf(product), product.manufacturer),
  summary,
  badges = [],
  tone,
  isInSheet,
  onDelete,
  testID = product && `line-${product.itemNumber}`,
  children,
}) => {
  const laidOut = useColumns(columns);
  const latestOnDelete = useLatestCallback(onDelete);
  const about = {
    name,
    badges,
    detail,
    summary,
    code: product && printedCode(product),
    opensId: !isInSheet && product?.id,
    onDelete: onDelete && latestOnDelete,
  };
  const cellAt = corner => (
    <Cell>{cells[columns.find(column => column.corner === corner)?.key]}</Cell>
  );

  const inColumns = () => (
    <View style={styles.columns}>
      <ProductColumn about={about} />
      {laidOut.map(({ key, style }) => (
        <View key={key} style={style}>
          <Cell>{cells[key]}</Cell>
        </View>
      ))}
    </View>
  );

  const stacked = () => (
    <>
      <View style={styles.top}>
        <StackedTitle about={about} />
        {cellAt('top')}
      </View>
      <View style={styles.bottom}>
        <StackedDetails about={about} />
        {cellAt('bottom')}
      </View>
    </>
  );

  const row = (
    <View
      testID={testID}
      style={[
        styles.line,
        isInSheet && !tone && styles.inSheet,
        tone && { backgroundColor: tones[tone].fill },
      ]}
    >
      {laidOut && !isInSheet ? inColumns() : stacked()}
      {children}
    </View>
  );

  return onDelete ? (
    <SwipeToDelete name={name} onDelete={onDelete}>
      {row}
    </SwipeToDelete>
  ) : (
    row
  );
};

export default Line;

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
    backgroundColor: colors.white,
  },
  inSheet: { paddingHorizontal: 0 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  top: { ...layout.rowTop, rowGap: 0, paddingTop: space.xs },
  bottom: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    rowGap: 0,
    pointerEvents: 'box-none',
  },
});
