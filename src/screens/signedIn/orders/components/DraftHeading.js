import { nameInput, noteInput, poNumberInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import { orderQuery } from '../../../../api/orders';
import Card from '../../../../components/Card';
import DetailsSheet from '../../../../components/DetailsSheet';
import EditButtons from '../../../../components/EditButtons';
import Notice from '../../../../components/Notice';
import SetAsideNotice from '../../../../components/SetAsideNotice';
import Text from '../../../../components/Text';
import { deleteDraft, editDetails } from '../../../../redux/actions/drafts';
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
          <EditButtons
            editLabel="PO and note"
            onAddProduct={onSearch}
            onEdit={() => setIsEditing(true)}
          />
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
