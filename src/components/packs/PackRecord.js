import { View } from 'react-native';
import { useSelector } from 'react-redux';
import useServices from '../../hooks/device/useServices';
import useToday from '../../hooks/device/useToday';
import usePane from '../../hooks/screen/usePane';
import useTask from '../../hooks/tasks/useTask';
import { selectStore } from '../../redux/slices/accountSlice';
import { selectOpenRecalls } from '../../redux/slices/copiesSlice';
import { expiryWarning } from '../../scanning/packWarnings';
import { layout } from '../../styles/layout';
import Button from '../controls/Button';
import Badge from '../display/Badge';
import Card from '../display/Card';
import Facts from '../display/Facts';
import ErrorNotice from '../feedback/ErrorNotice';
import { factsOf, recallStatusOf, recordAsText } from './records';

/** How one of `recordsOf` came to the store. Its children are its heading, and `actions` join its buttons. */
const PackRecord = ({ record, actions, children }) => {
  const pane = usePane();
  const { shareText } = useServices();
  const store = useSelector(selectStore);
  const today = useToday();
  const status = recallStatusOf(record, useSelector(selectOpenRecalls));
  const expiry = expiryWarning(today, record.expiry);
  const share = useTask(() =>
    shareText({
      title: `Receiving record: ${record.product.name}`,
      text: recordAsText(record, { store, today, status }),
    }),
  );

  return (
    <Card testID="pack-record">
      <View style={layout.row}>{children}</View>
      <View style={layout.wrap}>
        <Badge {...status} />
        {expiry && <Badge {...expiry} />}
      </View>
      <Facts facts={factsOf(record)} />
      <ErrorNotice error={share.error} />
      <View style={layout.wrap}>
        <Button
          kind="outline"
          isSmall
          icon="share-variant-outline"
          label="Share record"
          onPress={share.run}
        />
        <Button
          kind="outline"
          isSmall
          label="View invoice"
          onPress={() => pane.open('Invoice', { id: record.invoiceId })}
        />
        {actions}
        {status.recall && (
          <Button
            kind="outline"
            isSmall
            label="View recall"
            onPress={() => pane.open('Article', { id: status.recall.id })}
          />
        )}
      </View>
    </Card>
  );
};

export default PackRecord;
