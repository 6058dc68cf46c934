import { nameInput, noteInput, poNumberInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import { View } from 'react-native';
import { orderQuery } from '../../../../api/orders';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ConfirmSheet from '../../../../components/ConfirmSheet';
import FormSheet from '../../../../components/FormSheet';
import Notice from '../../../../components/Notice';
import SetAsideNotice from '../../../../components/SetAsideNotice';
import Text from '../../../../components/Text';
import useAttempt from '../../../../hooks/useAttempt';
import usePane from '../../../../hooks/usePane';
import { deleteDraft, editDetails } from '../../../../redux/actions/drafts';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';

const FIELDS = {
  name: { label: 'Name', input: nameInput },
  poNumber: { label: 'PO number', input: poNumberInput },
  note: { label: 'Note for the wholesaler', input: noteInput, multiline: true },
};

const DraftHeading = ({ order, missingRole, onSearch }) => {
  const pane = usePane();
  const attempt = useAttempt();
  const [sheet, setSheet] = useState(null);
  const details = dotted(order.poNumber && `PO ${order.poNumber}`, order.note);

  return (
    <>
      <SetAsideNotice query={orderQuery(order.id)} />
      {missingRole && <Notice title={missingRole} />}
      <Card>
        <Text variant="heading">{order.name}</Text>
        {details !== '' && <Text variant="detail">{details}</Text>}
        {!missingRole && (
          <View style={layout.wrap}>
            <Button
              kind="outline"
              isSmall
              icon="plus"
              label="Add product"
              onPress={onSearch}
            />
            <Button
              kind="outline"
              isSmall
              icon="pencil-outline"
              label="PO and note"
              onPress={() => setSheet('details')}
            />
          </View>
        )}
      </Card>
      {sheet === 'details' && (
        <FormSheet
          title="Order details"
          fields={FIELDS}
          values={order}
          onSave={fields => attempt(editDetails(order.id, fields))}
          onClose={() => setSheet(null)}
          extraAction={{
            label: 'Delete order',
            onPress: () => setSheet('delete'),
          }}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete this order?"
          message={`“${order.name}” will be deleted for everyone at your store.`}
          confirmLabel="Delete order"
          onConfirm={() => attempt(deleteDraft(order.id)) && pane.back()}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};

export default DraftHeading;
