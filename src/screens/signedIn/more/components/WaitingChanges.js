import partition from 'lodash/partition';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import { CHANGES } from '../../../../offline/changes';
import { selectIsOnline } from '../../../../redux/slices/connectionSlice';
import { layout } from '../../../../styles/layout';
import Remedies from './Remedies';

const LISTED = 10;

const describe = entry => CHANGES[entry.kind].describe(entry.payload);

/** The unsent changes to one order, batch, tote or recall. */
const WaitingChanges = ({ entries }) => {
  const isOnline = useSelector(selectIsOnline);
  const [stuck, waiting] = partition(
    entries,
    entry => entry.refusal || (entry.failure && isOnline),
  );
  const refused = stuck.some(entry => entry.refusal);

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
      {stuck.map(entry => (
        <Fragment key={entry.id}>
          <Notice
            tone={entry.refusal ? 'danger' : 'warning'}
            title={describe(entry)}
            detail={entry.refusal?.message ?? entry.failure}
          />
          <Remedies entry={entry} all={entries} />
        </Fragment>
      ))}
      {waiting.slice(0, LISTED).map(entry => (
        <Text key={entry.id} variant="detail">
          {describe(entry)}
        </Text>
      ))}
      {waiting.length > LISTED && (
        <Text variant="detail">{`and ${waiting.length - LISTED} more`}</Text>
      )}
    </Card>
  );
};

export default WaitingChanges;
