import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import Sheet from '../../../../components/sheets/Sheet';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import ColumnChooser, { columnName } from './ColumnChooser';

/** How the file was read, with the ways to read it otherwise. */
const UploadHeading = ({
  upload: { titles, columns, codeColumn, qtyColumn, hasFixes },
  onRead,
}) => {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const nameOf = index =>
    `“${columnName(columns.find(column => column.index === index))}”`;

  return (
    <Card style={layout.spread}>
      <View style={layout.shrink}>
        <Text>{`Codes are from ${nameOf(codeColumn)}, and quantities from ${nameOf(qtyColumn)}.`}</Text>
        {titles.length > 0 && (
          <Text variant="detail">{`Taken as the title: ${dotted(...titles)}`}</Text>
        )}
      </View>
      <View style={layout.wrap}>
        <Button
          kind="outline"
          isSmall
          label="Change columns"
          onPress={() => setSheet('columns')}
        />
        <Button
          kind="outline"
          isSmall
          label="Another file"
          onPress={hasFixes ? () => setSheet('another') : onRead}
        />
      </View>
      {sheet === 'columns' && (
        <Sheet title="Columns" onClose={close}>
          {hasFixes && (
            <Notice
              tone="warning"
              title="Reading the file again undoes your changes to its rows."
            />
          )}
          <ColumnChooser
            columns={columns}
            initial={{ codeColumn, qtyColumn }}
            onChoose={onRead}
          />
        </Sheet>
      )}
      {sheet === 'another' && (
        <ConfirmSheet
          title="Replace this file?"
          message="The rows that you changed have not been added to an order."
          confirmLabel="Choose another file"
          onConfirm={onRead}
          onClose={close}
        />
      )}
    </Card>
  );
};

export default UploadHeading;
