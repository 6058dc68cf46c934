import isEmpty from 'lodash/isEmpty';
import { View } from 'react-native';
import { orderQuery } from '../../api/orders';
import useQuery from '../../hooks/data/useQuery';
import useWorkspace from '../../hooks/data/useWorkspace';
import usePane from '../../hooks/screen/usePane';
import useAttempt from '../../hooks/tasks/useAttempt';
import { moveToNewDraft, sortLateEdits } from '../../redux/thunks/lateEdits';
import { layout } from '../../styles/layout';
import Button from '../controls/Button';
import Text from '../display/Text';
import Notice from '../feedback/Notice';

/** Says what `entries` that came too late amount to, and offers a new draft for what was not ordered. The children go beside that. */
const LateEdits = ({ entries, children }) => {
  const { outbox } = useWorkspace();
  const attempt = useAttempt();
  const pane = usePane();
  const { data: order } = useQuery(orderQuery(entries[0].payload.id));

  if (order === undefined || order?.status === 'draft') {
    return <Text variant="detail">Waiting to hear what was ordered.</Text>;
  }

  const { notOrdered, tooLate, details } = sortLateEdits(order, entries);

  const move = () => {
    const draft = attempt(moveToNewDraft(order, entries));
    if (draft) {
      pane.openInTab('Orders', 'Order', { id: draft.id });
    }
  };

  return (
    <View style={[layout.fill, layout.stack]}>
      {tooLate.map(({ product, ordered, wanted }) => (
        <Notice
          key={product.id}
          tone="warning"
          title={product.name}
          detail={`Too late: ${ordered} ordered, and you wanted ${wanted || 'none'}.`}
        />
      ))}
      {order && !isEmpty(details) && (
        <Notice
          tone="warning"
          title="The order went without your change to its name, PO number or note."
        />
      )}
      {notOrdered.map(({ product, ordered, wanted }) => (
        <Text key={product.id}>
          {`Not ordered: ${wanted - ordered} of ${product.name}`}
        </Text>
      ))}
      <View style={layout.wrap}>
        {notOrdered.length > 0 ? (
          <>
            <Button isSmall label="Move to a new draft" onPress={move} />
            {children}
          </>
        ) : (
          <Button
            isSmall
            label="Got it"
            onPress={() => outbox.discard(entries)}
          />
        )}
      </View>
    </View>
  );
};

export default LateEdits;
