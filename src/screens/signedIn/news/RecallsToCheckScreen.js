import { countOf } from '@amberline/rules/words';
import partition from 'lodash/partition';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import Segments from '../../../components/controls/Segments';
import Notice from '../../../components/feedback/Notice';
import Footer from '../../../components/frame/Footer';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useRecallsToCheck from '../../../hooks/data/useRecallsToCheck';
import useWorkspace from '../../../hooks/data/useWorkspace';
import usePane from '../../../hooks/screen/usePane';
import { selectOpenRecalls } from '../../../redux/slices/copiesSlice';
import { acknowledgeRecall } from '../../../redux/thunks/recalls';
import { layout } from '../../../styles/layout';
import RecallToCheck from './components/RecallToCheck';

const NOT_HERE_YET = {
  icon: 'cloud-sync-outline',
  title: "The recalls haven't reached this device yet",
  message: 'They load by themselves while there is a connection.',
};
const ALL_CHECKED = {
  icon: 'check-circle-outline',
  title: 'Nothing to check',
  message: 'A recall of something that you bought will show here.',
};

const ClearAll = ({ recalls }) => {
  const dispatch = useDispatch();
  // Those that were listed at the tap, so that none that arrives meanwhile is cleared unseen.
  const [chosen, setChosen] = useState(null);
  return (
    <Footer>
      <Button
        label={`Clear ${countOf(recalls.length, 'recall')}`}
        onPress={() => setChosen(recalls)}
        style={layout.fill}
      />
      {chosen && (
        <ConfirmSheet
          title={`Clear ${countOf(chosen.length, 'recall')}?`}
          message="Each is recorded as none found, in your name."
          confirmLabel="Record none found"
          onConfirm={() =>
            chosen.forEach(recall => dispatch(acknowledgeRecall(recall, 0)))
          }
          onClose={() => setChosen(null)}
        />
      )}
    </Footer>
  );
};

// A row goes at a tap, so this says which it was. A toast would cover the name of the next.
const LastCleared = ({ id, name, onDone }) => {
  const pane = usePane();
  const change = () => {
    onDone();
    pane.open('Article', { id });
  };
  return (
    <Footer>
      <View style={layout.fill}>
        <Notice
          tone="good"
          title="Recorded as none found"
          detail={name}
          action={{ label: 'Change', onPress: change }}
        />
      </View>
    </Footer>
  );
};

const RecallsToCheckScreen = () => {
  const dispatch = useDispatch();
  const { sync } = useWorkspace();
  const hasRecalls = Boolean(useSelector(selectOpenRecalls));
  const [group, setGroup] = useState('current');
  const [cleared, setCleared] = useState(null);
  const [expired, current] = partition(
    useRecallsToCheck(),
    'expiredBeforePurchase',
  );
  const showsExpired = group === 'expired' && expired.length > 0;

  const findNone = (recall, name) => {
    dispatch(acknowledgeRecall(recall, 0));
    setCleared({ id: recall.id, name });
  };

  const onlyExpiredLeft = {
    icon: 'check-circle-outline',
    title: 'Only expired lots are left',
    message: 'They can be cleared together.',
    action: { label: 'Show them', onPress: () => setGroup('expired') },
  };
  const done = expired.length > 0 ? onlyExpiredLeft : ALL_CHECKED;

  return (
    <Screen title="Recalls to check">
      {expired.length > 0 && (
        <Segments
          options={{
            current: `Check shelves (${current.length})`,
            expired: `Expired lots (${expired.length})`,
          }}
          value={group}
          onChange={setGroup}
        />
      )}
      <List
        key={showsExpired}
        list={{ items: showsExpired ? expired : current, refresh: sync.now }}
        header={
          showsExpired && (
            <Notice
              title="Expired before you bought"
              detail="Every lot in these recalls had expired before your first purchase of the product in the last 12 months."
            />
          )
        }
        renderItem={recall => (
          <RecallToCheck recall={recall} onNoneFound={findNone} />
        )}
        empty={hasRecalls ? done : NOT_HERE_YET}
      />
      {cleared && <LastCleared {...cleared} onDone={() => setCleared(null)} />}
      {showsExpired && <ClearAll recalls={expired} />}
    </Screen>
  );
};

export default RecallsToCheckScreen;
