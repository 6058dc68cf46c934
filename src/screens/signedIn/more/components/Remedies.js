import { countOf } from '@amberline/rules/words';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../../components/controls/Button';
import LateEdits from '../../../../components/orders/LateEdits';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import useWorkspace from '../../../../hooks/data/useWorkspace';
import usePane from '../../../../hooks/screen/usePane';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import { CHANGES } from '../../../../offline/changes';
import {
  labelsAddedBy,
  moveToNewBatch,
} from '../../../../redux/thunks/batches';
import { layout } from '../../../../styles/layout';

const Discard = ({
  entries,
  message = "A discarded change is never sent, and can't be brought back.",
}) => {
  const { outbox } = useWorkspace();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        isSmall
        kind="danger"
        label="Discard"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Discard ${countOf(entries.length, 'change')}?`}
          message={message}
          confirmLabel="Discard for good"
          onConfirm={() => outbox.discard(entries)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

/** What can be done about an `entry` that was refused or keeps failing. `all` is its subject's unsent entries. */
const Remedies = ({ entry, all }) => {
  const { outbox } = useWorkspace();
  const attempt = useAttempt();
  const pane = usePane();

  const moveLabels = () => {
    const batch = attempt(moveToNewBatch(all));
    if (batch) {
      pane.openInTab('Labels', 'Batch', { id: batch.id });
    }
  };

  const buttons = {
    retry: <Button isSmall label="Retry" onPress={() => outbox.retry(entry)} />,
    accept: (
      <Button isSmall label="Got it" onPress={() => outbox.discard([entry])} />
    ),
    moveToNewDraft: (
      <LateEdits entries={all}>
        <Discard entries={all} />
      </LateEdits>
    ),
    moveToNewBatch: labelsAddedBy(all).length > 0 && (
      <Button isSmall label="Move to a new batch" onPress={moveLabels} />
    ),
    discard: <Discard entries={[entry]} />,
    discardAll: <Discard entries={all} />,
  };

  return (
    <View style={layout.wrap}>
      {entry.refusal ? (
        CHANGES[entry.kind]
          .remedies(entry.refusal)
          .map(remedy => <Fragment key={remedy}>{buttons[remedy]}</Fragment>)
      ) : (
        <Discard
          entries={[entry]}
          message="It is not tried again, and can't be brought back. If one of the tries got through, that one stands."
        />
      )}
    </View>
  );
};

export default Remedies;
