import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import usePane from '../../../../hooks/screen/usePane';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import { CHANGES } from '../../../../offline/changes';
import {
  discardChanges,
  retryChange,
} from '../../../../redux/slices/outboxSlice';
import { moveToNewDraft } from '../../../../redux/thunks/drafts';
import { layout } from '../../../../styles/layout';

const LISTED = 10;

const describe = entry => CHANGES[entry.kind].describe(entry.payload);

const RefusalActions = ({ refused, entries }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const pane = usePane();
  const [isAsking, setIsAsking] = useState(false);

  // When the subject is past changing, the changes behind the refused one would fare no better.
  const isTooLate = ['order_not_draft', 'not_found'].includes(
    refused.refusal.code,
  );
  const unwanted = isTooLate ? entries : [refused];

  // The server has kept these counts, so there is nothing to retry or to lose.
  if (refused.refusal.code === 'tote_received') {
    return (
      <Button
        isSmall
        label="Got it"
        onPress={() => dispatch(discardChanges([refused]))}
      />
    );
  }

  const move = () => {
    const draft = attempt(moveToNewDraft(entries));
    if (draft) {
      pane.openInTab('Orders', 'Order', { id: draft.id });
    }
  };

  return (
    <View style={layout.wrap}>
      {isTooLate && refused.kind === 'editOrder' ? (
        <Button isSmall label="Move to a new draft" onPress={move} />
      ) : (
        <Button
          isSmall
          label="Retry"
          onPress={() => dispatch(retryChange(refused))}
        />
      )}
      <Button
        isSmall
        kind="danger"
        label="Discard"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Discard ${countOf(unwanted.length, 'change')}?`}
          message="A discarded change is never sent, and can't be brought back."
          confirmLabel="Discard for good"
          onConfirm={() => dispatch(discardChanges(unwanted))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
};

/** The unsent changes to one order, batch, tote or recall. */
const WaitingChanges = ({ entries }) => {
  const refused = entries.find(entry => entry.state === 'refused');
  const waiting = entries.filter(entry => entry !== refused);

  return (
    <Card>
      <View style={layout.rowTop}>
        <Text variant="strong" style={layout.fill}>
          {entries[0].payload.name}
        </Text>
        <Badge
          tone={refused ? 'danger' : 'neutral'}
          label={refused ? 'Set aside' : 'Waiting'}
        />
      </View>
      {refused && (
        <Notice
          tone="danger"
          title={describe(refused)}
          detail={refused.refusal.message}
        />
      )}
      {waiting.slice(0, LISTED).map(entry => (
        <Text key={entry.id} variant="detail">
          {describe(entry)}
        </Text>
      ))}
      {waiting.length > LISTED && (
        <Text variant="detail">{`and ${waiting.length - LISTED} more`}</Text>
      )}
      {refused && <RefusalActions refused={refused} entries={entries} />}
    </Card>
  );
};

export default WaitingChanges;
