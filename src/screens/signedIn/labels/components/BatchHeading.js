import { StyleSheet, View } from 'react-native';
import { batchQuery, retailPricesQuery } from '../../../../api/labels';
import Toggle from '../../../../components/controls/Toggle';
import Card from '../../../../components/display/Card';
import Notice from '../../../../components/feedback/Notice';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import useQuery from '../../../../hooks/data/useQuery';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import LabelPreview from '../../../../printing/components/LabelPreview';
import { showPriceOnLabels } from '../../../../redux/thunks/batches';
import { layout } from '../../../../styles/layout';
import OutdatedLabels from './OutdatedLabels';

const BatchHeading = ({ batch, prices, outdated, missingRole }) => {
  const attempt = useAttempt();
  const retailPrices = useQuery(retailPricesQuery());
  const newest = batch.items.at(-1)?.product;

  return (
    <>
      <SetAsideNotice query={batchQuery(batch.id)} />
      {missingRole && <Notice title={missingRole} />}
      {!retailPrices.data && retailPrices.error && (
        <Notice
          tone="warning"
          title="Your retail prices are not on this device yet"
          detail="Labels print without them until they have loaded."
        />
      )}
      <OutdatedLabels count={outdated} />
      {newest && (
        <Card style={styles.card}>
          <LabelPreview product={newest} prices={prices[newest.id]} />
          {!missingRole && (
            <View style={styles.option}>
              <Toggle
                label="Print our cost on the labels"
                value={batch.showPrice}
                onChange={isOn => attempt(showPriceOnLabels(batch.id, isOn))}
              />
            </View>
          )}
        </Card>
      )}
    </>
  );
};

export default BatchHeading;

const styles = StyleSheet.create({
  card: { ...layout.wrap, justifyContent: 'space-evenly' },
  option: { width: 300 },
});
