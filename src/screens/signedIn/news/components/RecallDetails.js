import { formatDate } from '@amberline/rules/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import Heading from '../../../../components/display/Heading';
import SummaryCard from '../../../../components/display/SummaryCard';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import Page from '../../../../components/frame/Page';
import ProductLink from '../../../../components/products/ProductLink';
import useDeviceCatalog from '../../../../hooks/data/useDeviceCatalog';
import { describeLots } from '../../../../scanning/packWarnings';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import { formatDay, formatMoment } from '../../../../utils/time';
import RecallBadges from './RecallBadges';

const LOTS_AT_FIRST = 30;

const withIds = (catalog, ids) => catalog.withIds(ids);

const RecallDetails = ({ recall, onRefresh, onReadNotice }) => {
  const products = useDeviceCatalog(withIds, recall.productIds) ?? [];
  const [lotsShown, setLotsShown] = useState(LOTS_AT_FIRST);
  const { acknowledgement, purchases, receivedLots, isTerminated } = recall;

  return (
    <Page onRefresh={onRefresh}>
      <Card>
        <Text variant="heading">{recall.title}</Text>
        <Text variant="detail">
          {dotted(
            formatDay(recall.publishedAt),
            recall.classification,
            recall.recallNumber,
          )}
        </Text>
        <View style={layout.wrap}>
          <RecallBadges recall={recall} />
        </View>
        <Text variant="strong" selectable>
          {describeLots(recall, lotsShown)}
        </Text>
        {recall.lotNumbers.length > lotsShown && (
          <Button
            kind="outline"
            isSmall
            label="Show every lot"
            onPress={() => setLotsShown(Infinity)}
          />
        )}
        {recall.checkAllLots && (
          <Button
            kind="outline"
            isSmall
            label="Read what the notice says"
            onPress={onReadNotice}
          />
        )}
      </Card>
      {receivedLots.map(({ lot, qty, receivedAt, number }, index) => (
        <Notice
          key={index}
          tone={isTerminated ? 'neutral' : 'danger'}
          title={`You received lot ${lot}`}
          detail={`${qty} on ${formatDay(receivedAt)}, invoice ${number}`}
        />
      ))}
      {acknowledgement && (
        <Notice
          tone="good"
          title={`${acknowledgement.qtyFound} found`}
          detail={`${acknowledgement.acknowledgedBy}, ${formatMoment(acknowledgement.acknowledgedAt)}`}
        />
      )}
      {purchases.length > 0 && <Heading>Bought in the last 12 months</Heading>}
      {purchases.map(({ invoiceId, number, date, qtyShipped }, index) => (
        <SummaryCard
          key={index}
          screen="Invoice"
          id={invoiceId}
          title={`Invoice ${number}`}
          amount={`${qtyShipped} shipped`}
          detail={formatDate(date)}
        />
      ))}
      {products.length > 0 && <Heading>In the catalog</Heading>}
      {products.map(product => (
        <Card key={product.id}>
          <ProductLink product={product} />
        </Card>
      ))}
    </Page>
  );
};

export default RecallDetails;
