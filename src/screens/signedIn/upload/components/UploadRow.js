import { qtyInput } from '@amberline/rules/inputs';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import IconButton from '../../../../components/controls/IconButton';
import Stepper from '../../../../components/controls/Stepper';
import Text from '../../../../components/display/Text';
import Line from '../../../../components/documents/Line';
import { colors, tones } from '../../../../styles/colors';
import { layout, space } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';

export const UPLOAD_COLUMNS = [
  { key: 'source', title: 'In the file', width: 190, align: 'flex-start' },
  { key: 'qty', title: 'Qty', width: 160, align: 'center', corner: 'bottom' },
  { key: 'actions', title: '', width: 96, corner: 'top' },
];

const REMEDIES = {
  choose: 'Choose the product',
  find: 'Find a product',
  count: 'Enter the quantity',
};

const whyLeftOut = ({ isHidden }) =>
  isHidden ? 'Hidden in the file, so left out' : 'Left out';

/** `onFix` is given changes to the row, and `onAsk` the remedy to open a RowSheet for. */
const UploadRow = ({ row, onFix, onAsk }) => {
  const { product, qty, need, isLeftOut } = row;

  const actions = isLeftOut ? (
    <Button
      kind="quiet"
      isSmall
      label="Put back"
      aria-label={`Put row ${row.row} back`}
      onPress={() => onFix({ isLeftOut: false })}
    />
  ) : (
    <View style={styles.actions}>
      <IconButton
        icon="pencil-outline"
        color={colors.secondary}
        label={`Change the product of row ${row.row}`}
        onPress={() => onAsk('find')}
      />
      <IconButton
        icon="close"
        color={colors.secondary}
        label={`Leave row ${row.row} out`}
        onPress={() => onFix({ isLeftOut: true })}
      />
    </View>
  );

  return (
    <Line
      testID={`row-${row.row}`}
      columns={UPLOAD_COLUMNS}
      {...(product
        ? { product }
        : { name: row.description || 'No product', detail: row.code })}
      cells={{
        source: (
          <Text variant="detail" numberOfLines={2}>
            {dotted(`Row ${row.row}`, row.description || row.code)}
          </Text>
        ),
        qty: product && qty && !isLeftOut && (
          <Stepper
            name={product.name}
            value={qty}
            input={qtyInput}
            onChange={count => onFix({ qty: count })}
          />
        ),
        actions,
      }}
      summary={`Row ${row.row}`}
      badges={isLeftOut ? [{ label: whyLeftOut(row) }] : []}
      tone={need ? 'warning' : undefined}
    >
      {need && (
        <View style={[layout.spread, styles.need]}>
          <Text
            variant="label"
            color={tones.warning.text}
            style={layout.shrink}
          >
            {need.reason}
          </Text>
          {need.remedy && (
            <Button
              kind="outline"
              isSmall
              label={REMEDIES[need.remedy]}
              onPress={() => onAsk(need.remedy)}
            />
          )}
        </View>
      )}
    </Line>
  );
};

export default UploadRow;

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  need: { paddingBottom: space.xs },
});
