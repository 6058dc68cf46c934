import { StyleSheet } from 'react-native';
import { orderQuery } from '../../../../api/orders';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import { space } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import useSubmitStatus from './useSubmitStatus';

/** What stands above a draft's lines. */
const DraftNotices = ({ order, missingRole }) => {
  const { notice } = useSubmitStatus(order.id);
  const details = dotted(order.poNumber && `PO ${order.poNumber}`, order.note);
  return (
    <>
      {notice && <Notice {...notice} />}
      <SetAsideNotice query={orderQuery(order.id)} />
      {missingRole && <Notice title={missingRole} />}
      {details !== '' && (
        <Text variant="detail" numberOfLines={1} style={styles.details}>
          {details}
        </Text>
      )}
    </>
  );
};

export default DraftNotices;

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.md },
});
