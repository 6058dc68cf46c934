import { nameInput, noteInput, poNumberInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import { orderQuery } from '../../../../api/orders';
import EditButtons from '../../../../components/controls/EditButtons';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import DetailsSheet from '../../../../components/sheets/DetailsSheet';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import { deleteDraft, editDetails } from '../../../../redux/thunks/drafts';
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
