import { printedCode } from '@amberline/rules/barcodes';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import usePane from '../../hooks/screen/usePane';
import { colors, tones } from '../../styles/colors';
import { layout, space, TARGET } from '../../styles/layout';
import { type } from '../../styles/type';
import { dotted } from '../../utils/text';
import SwipeToDelete, { deleteAction } from '../controls/SwipeToDelete';
import Touchable from '../controls/Touchable';
import Badge from '../display/Badge';
import NameColumn from '../display/NameColumn';
import Text from '../display/Text';
import { packageOf } from '../products/ProductTitle';
import LineName from './LineName';
import useColumns from './useColumns';

// On a phone a name may be one line high, so its target takes in the details under it.
const OVER_DETAILS = TARGET - type.body.lineHeight;

const Cell = ({ children }) =>
  ['string', 'number'].includes(typeof children) ? (
    <Text>{children}</Text>
  ) : (
    children
  );

const Link = ({ product, onDelete, style, children }) => {
  const pane = usePane();
  return product ? (
    <Touchable
      onPress={() => pane.open('Product', { id: product.id })}
      style={style}
      {...(onDelete && deleteAction(onDelete))}
    >
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
};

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
  const code = product && printedCode(product);
  // A long maker may be cut to keep the rows low. A name never is.
  const mayCutMaker =
    useWindowDimensions().fontScale <= 1 && product && !isInSheet;
  const link = { product: !isInSheet && product, onDelete };
  const cellAt = corner => (
    <Cell>{cells[columns.find(column => column.corner === corner)?.key]}</Cell>
  );

  const title = (
    <View style={styles.wrap}>
      <LineName name={name} />
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );

  const packageAndMaker = (
    <Text
      variant="detail"
      color={colors.ink}
      numberOfLines={mayCutMaker ? 1 : undefined}
      style={layout.shrink}
    >
      {detail}
    </Text>
  );

  const inColumns = () => (
    <View style={styles.columns}>
      <Link {...link} style={styles.product}>
        {title}
        <View style={styles.oneLine}>
          {packageAndMaker}
          {Boolean(code) && (
            <Text variant="detail" style={styles.code}>
              {code}
            </Text>
          )}
        </View>
      </Link>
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
        <NameColumn>
          <Link {...link} style={styles.overDetails}>
            {title}
          </Link>
        </NameColumn>
        {cellAt('top')}
      </View>
      <View style={styles.bottom}>
        <NameColumn style={styles.details}>
          {packageAndMaker}
          <View style={styles.wrap}>
            {Boolean(code) && (
              <Text variant="detail">{code.replace('NDC ', '')}</Text>
            )}
            {Boolean(summary) && <Text variant="detail">{summary}</Text>}
          </View>
        </NameColumn>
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
  wrap: { ...layout.wrap, rowGap: 0 },
  oneLine: { flexDirection: 'row', gap: space.sm },
  code: { flexShrink: 0 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  product: { flex: 1, justifyContent: 'center', paddingRight: space.sm },
  top: { ...layout.rowTop, rowGap: 0, paddingTop: space.xs },
  overDetails: { paddingBottom: OVER_DETAILS, marginBottom: -OVER_DETAILS },
  bottom: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    rowGap: 0,
    pointerEvents: 'box-none',
  },
  details: { pointerEvents: 'none' },
});
