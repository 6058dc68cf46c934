import { promotionQuery } from '../../../api/promotions';
import Card from '../../../components/Card';
import List from '../../../components/List';
import DraftChooser from '../../../components/orders/DraftChooser';
import QuickOrderRow from '../../../components/orders/QuickOrderRow';
import PendingScreen from '../../../components/PendingScreen';
import PricesAsOf from '../../../components/products/PricesAsOf';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import useLatestPrices from '../../../hooks/useLatestPrices';
import useQuery from '../../../hooks/useQuery';
import useToday from '../../../hooks/useToday';
import { datesOf } from './components/datesOf';

const PromotionScreen = ({ id }) => {
  const today = useToday();
  const query = useQuery(promotionQuery(id));
  const products = useLatestPrices(query.data?.products);
  if (!products) {
    return <PendingScreen title="Promotion" query={query} />;
  }

  return (
    <Screen title="Promotion">
      <List
        list={{ items: products, refresh: query.refresh }}
        renderItem={product => (
          <QuickOrderRow product={product} today={today} />
        )}
        header={
          <>
            <Card>
              <Text variant="heading">{query.data.title}</Text>
              <Text>{datesOf(query.data)}</Text>
              <DraftChooser />
            </Card>
            <PricesAsOf product={products[0]} isFresh={query.isFresh} />
          </>
        }
        empty={{
          icon: 'tag-off-outline',
          title: 'Nothing for your store',
          message:
            "None of this promotion's products is offered to your store.",
        }}
      />
    </Screen>
  );
};

export default PromotionScreen;
