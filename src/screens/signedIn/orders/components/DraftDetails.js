import { nameInput, noteInput, poNumberInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import IconButton from '../../../../components/controls/IconButton';
import DetailsSheet from '../../../../components/sheets/DetailsSheet';
import { deleteDraft, editDetails } from '../../../../redux/thunks/drafts';

const FIELDS = {
  name: { label: 'Name', input: nameInput },
  poNumber: { label: 'PO number', input: poNumberInput },
  note: { label: 'Note for the wholesaler', input: noteInput, multiline: true },
};

const DraftDetails = ({ order }) => {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="PO and note"
        onPress={() => setIsEditing(true)}
      />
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

export default DraftDetails;
