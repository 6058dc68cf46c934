import { useSelector } from 'react-redux';
import usePane from '../../hooks/screen/usePane';
import { selectEntries } from '../../redux/slices/outboxSlice';
import Notice from '../feedback/Notice';

/** Says so if the server refused a change to what `query` reads. */
const SetAsideNotice = ({ query }) => {
  const pane = usePane();
  const refused = useSelector(state =>
    selectEntries(state).find(
      entry => entry.subject === query.path && entry.state === 'refused',
    ),
  );
  return (
    refused && (
      <Notice
        tone="danger"
        title="A change of yours was set aside"
        detail={refused.refusal.message}
        action={{ label: 'Review', onPress: () => pane.open('Sync') }}
      />
    )
  );
};

export default SetAsideNotice;
