import { formatDate } from '@amberline/rules/calendar';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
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
import { describeLots } from '../../../../scanning/packWarnings';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import { formatDay } from '../../../../utils/time';
import RecallAnswers from './RecallAnswers';
import RecallBadges from './RecallBadges';
import RecallReturns from './RecallReturns';
import useRecalledProducts from './useRecalledProducts';

const LOTS_AT_FIRST = 30;

const describeDeliveries = deliveries =>
  orderBy(deliveries, 'receivedAt', 'desc')
    .map(
      ({ qty, receivedAt, number }) =>
        `${qty} on ${formatDay(receivedAt)}, invoice ${number}`,
    )
    .join('\n');

const RecallDetails = ({ recall, onRefresh, onReadNotice }) => {
  const { bought, others } = useRecalledProducts(recall);
  const [lotsShown, setLotsShown] = useState(LOTS_AT_FIRST);
  const { purchases, receivedLots, isTerminated } = recall;

  return (
    <Page onRefresh={onRefresh}>
      <Card>
        {bought.map(product => (
          <ProductLink key={product.id} product={product} />
        ))}
        <Text variant={bought.length > 0 ? 'detail' : 'heading'}>
          {recall.title}
        </Text>
        <Text variant="detail">
          {dotted(formatDay(recall.publishedAt), recall.recallNumber)}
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
      <RecallAnswers recall={recall} />
      {recall.acknowledgement?.qtyFound > 0 && (
        <RecallReturns
          recall={recall}
          products={bought.length > 0 ? bought : others}
        />
      )}
      {Object.entries(groupBy(receivedLots, 'lot')).map(([lot, deliveries]) => (
        <Notice
          key={lot}
          tone={isTerminated ? 'neutral' : 'danger'}
          title={`You received lot ${lot}`}
          detail={describeDeliveries(deliveries)}
        />
      ))}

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
      {others.length > 0 && (
        <Heading>
          {bought.length > 0 ? 'Also recalled' : 'In the catalog'}
        </Heading>
      )}
      {others.map(product => (
        <Card key={product.id}>
          <ProductLink product={product} />
        </Card>
      ))}
    </Page>
  );
};

export default RecallDetails;
