import { countOf } from '@amberline/rules/words';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import { productText } from '../../../../components/documents/findLines';
import Lines from '../../../../components/documents/Lines';
import useLines from '../../../../components/documents/useLines';
import Footer from '../../../../components/frame/Footer';
import Screen from '../../../../components/frame/Screen';
import DraftChooser from '../../../../components/orders/DraftChooser';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import usePane from '../../../../hooks/screen/usePane';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import { selectActiveDraft } from '../../../../redux/slices/copiesSlice';
import { addToActiveDraft } from '../../../../redux/thunks/drafts';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import RowSheet from './RowSheet';
import UploadHeading from './UploadHeading';
import UploadRow, { UPLOAD_COLUMNS } from './UploadRow';
import { withNeeds } from './withNeeds';

const NO_LINES = [];

const VIEW = {
  // A row stays in its place once it has had attention.
  sorts: {
    'Problems first': rows => sortBy(rows, row => !row.problem),
    'As in the file': rows => rows,
  },
  keyOf: ({ row }) => row,
  textOf: ({ code, description, product }) =>
    [code, description, product && productText(product)].join(' '),
};

const UploadReview = ({ upload, onChange, onRead }) => {
  const attempt = useAttempt();
  const pane = usePane();
  const [question, setQuestion] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const lines = useSelector(selectActiveDraft)?.lines ?? NO_LINES;
  const rows = useMemo(
    () => withNeeds(upload.rows, lines),
    [upload.rows, lines],
  );
  const view = useLines(rows, VIEW);
  const ready = rows.filter(row => !row.need && !row.isLeftOut);
  const unready = rows.filter(row => row.need).length;
  const leftOut = rows.length - ready.length - unready;

  const fix = (fixed, changes) =>
    onChange({
      ...upload,
      hasFixes: true,
      rows: upload.rows.map(row =>
        row.row === fixed.row ? { ...row, ...changes } : row,
      ),
    });

  const add = () => {
    const draft = attempt(addToActiveDraft(ready));
    if (draft) {
      pane.openInTab('Orders', 'Order', { id: draft.id });
      onChange(null);
    }
  };

  return (
    <Screen
      title={upload.file.name}
      subtitle={dotted(
        `${countOf(ready.length, 'row')} matched`,
        unready > 0 && `${unready} needing attention`,
        leftOut > 0 && `${leftOut} left out`,
      )}
    >
      <Lines
        view={view}
        bar={{ label: 'Find a row' }}
        columns={UPLOAD_COLUMNS}
        renderLine={row => (
          <UploadRow
            row={row}
            onFix={changes => fix(row, changes)}
            onAsk={remedy => setQuestion({ row, remedy })}
          />
        )}
        header={<UploadHeading upload={upload} onRead={onRead} />}
      />
      <Footer>
        <DraftChooser />
        <Button
          label={`Add ${countOf(ready.length, 'row')} to the order`}
          icon="cart-plus"
          disabled={ready.length === 0}
          onPress={unready > 0 ? () => setIsConfirming(true) : add}
          style={layout.fill}
        />
      </Footer>

      {question && (
        <RowSheet
          {...question}
          onFix={changes => fix(question.row, changes)}
          onClose={() => setQuestion(null)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Leave out ${countOf(unready, 'row')}?`}
          message="Rows that still need attention won't be ordered."
          confirmLabel="Leave them out"
          cancelLabel="Keep reviewing"
          onConfirm={add}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default UploadReview;
