import groupBy from 'lodash/groupBy';
import { useSelector } from 'react-redux';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import { selectUnsent } from '../../../redux/slices/outboxSlice';
import ConnectionNotice from './components/ConnectionNotice';
import UnreadableWorkNotice from './components/UnreadableWorkNotice';
import WaitingChanges from './components/WaitingChanges';

const SyncScreen = () => {
  const unsent = useSelector(selectUnsent);

  return (
    <Screen title="Waiting changes">
      <List
        list={{ items: Object.values(groupBy(unsent, 'subject')) }}
        keyOf={([first]) => first.subject}
        renderItem={entries => <WaitingChanges entries={entries} />}
        header={
          <>
            <UnreadableWorkNotice />
            <ConnectionNotice />
          </>
        }
        empty={{
          icon: 'check-all',
          title: 'Nothing is waiting',
          message: 'Changes you make offline show here until they are sent.',
        }}
      />
    </Screen>
  );
};

export default SyncScreen;
