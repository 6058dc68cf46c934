import { countOf } from '@amberline/rules/words';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import Footer from '../../../../components/frame/Footer';
import List from '../../../../components/frame/List';
import Screen from '../../../../components/frame/Screen';
import DraftChooser from '../../../../components/orders/DraftChooser';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import LeaveGuard from '../../../../components/sheets/LeaveGuard';
import usePane from '../../../../hooks/screen/usePane';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import { addToActiveDraft } from '../../../../redux/thunks/drafts';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import { nextFrame } from '../../../../utils/time';
import UploadRow, { remedyFor } from './UploadRow';

const UploadReview = ({ fileName, titles, rows: uploaded }) => {
  const attempt = useAttempt();
  const pane = usePane();
  // Those that need attention come first, and stay in place once they have had it.
  const [rows, setRows] = useState(() =>
    sortBy(uploaded, row => !remedyFor(row)),
  );
  const [isAsking, setIsAsking] = useState(false);
  const [hasFixes, setHasFixes] = useState(false);
  const ready = rows.filter(row => !remedyFor(row));
  const unready = rows.length - ready.length;

  const fix = (fixed, changes) => {
    setHasFixes(true);
    setRows(all =>
      all.map(row => (row === fixed ? { ...row, ...changes } : row)),
    );
  };

  const add = async () => {
    const draft = attempt(addToActiveDraft(ready));
    if (draft) {
      setHasFixes(false);
      await nextFrame();
      pane.openInTab('Orders', 'Order', { id: draft.id });
    }
  };

  return (
    <Screen title="Upload">
      <List
        list={{ items: rows }}
        keyOf={({ row }) => String(row)}
        renderItem={row => (
          <UploadRow row={row} onFix={changes => fix(row, changes)} />
        )}
        header={
          <Card>
            <Text variant="heading">{fileName}</Text>
            {titles.length > 0 && (
              <Text variant="detail">{`Taken as the title: ${dotted(...titles)}`}</Text>
            )}
            <Notice
              tone={unready > 0 ? 'warning' : 'good'}
              title={dotted(
                `${countOf(ready.length, 'row')} matched`,
                unready > 0 && `${unready} needing attention`,
              )}
            />
          </Card>
        }
      />
      <Footer>
        <DraftChooser />
        <Button
          label={`Add ${countOf(ready.length, 'row')} to the order`}
          icon="cart-plus"
          disabled={ready.length === 0}
          onPress={unready > 0 ? () => setIsAsking(true) : add}
          style={layout.fill}
        />
      </Footer>
      {hasFixes && (
        <LeaveGuard message="The rows you fixed have not been added to an order." />
      )}
      {isAsking && (
        <ConfirmSheet
          title={`Leave out ${countOf(unready, 'row')}?`}
          message="Rows that still need attention won't be ordered."
          confirmLabel="Leave them out"
          cancelLabel="Keep reviewing"
          onConfirm={add}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
};

export default UploadReview;
