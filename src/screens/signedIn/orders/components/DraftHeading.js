import { nameInput, noteInput, poNumberInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import { View } from 'react-native';
import { orderQuery } from '../../../../api/orders';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import DetailsSheet from '../../../../components/DetailsSheet';
import Notice from '../../../../components/Notice';
import SetAsideNotice from '../../../../components/SetAsideNotice';
import Text from '../../../../components/Text';
import { deleteDraft, editDetails } from '../../../../redux/actions/drafts';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import Cutoff from './Cutoff';

const FIELDS = {
  name: { label: 'Name', input: nameInput },
  poNumber: { label: 'PO number', input: poNumberInput },
  note: { label: 'Note for the wholesaler', input: noteInput, multiline: true },
};

const DraftHeading = ({ order, missingRole, onSearch }) => {
  const [isEditing, setIsEditing] = useState(false);
  const details = dotted(order.poNumber && `PO ${order.poNumber}`, order.note);

  return (
    <>
      <SetAsideNotice query={orderQuery(order.id)} />
      {missingRole && <Notice title={missingRole} />}
      <Card>
        <Text variant="heading">{order.name}</Text>
        {details !== '' && <Text variant="detail">{details}</Text>}
        <Cutoff />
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
              onPress={() => setIsEditing(true)}
            />
          </View>
        )}
      </Card>
      {isEditing && (
        <DetailsSheet
          noun="order"
          fields={FIELDS}
          values={order}
          saving={fields => editDetails(order.id, fields)}
          deletion={deleteDraft(order.id)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default DraftHeading;
