import { nameInput, noteInput, poNumberInput } from '@amberline/rules/inputs';
import DetailsButton from '../../../../components/documents/DetailsButton';
import { deleteDraft, editDetails } from '../../../../redux/thunks/drafts';

const FIELDS = {
  name: { label: 'Name', input: nameInput },
  poNumber: { label: 'PO number', input: poNumberInput },
  note: { label: 'Note for the wholesaler', input: noteInput, multiline: true },
};

const DraftDetails = ({ order }) => (
  <DetailsButton
    label="PO and note"
    noun="order"
    fields={FIELDS}
    values={order}
    saving={fields => editDetails(order.id, fields)}
    deletion={deleteDraft(order.id)}
  />
);

export default DraftDetails;
