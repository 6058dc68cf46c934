import sortBy from 'lodash/sortBy';
import { promotionQuery } from '../../../api/promotions';
import Card from '../../../components/display/Card';
import Text from '../../../components/display/Text';
import List from '../../../components/frame/List';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import DraftChooser from '../../../components/orders/DraftChooser';
import QuickOrderRow from '../../../components/orders/QuickOrderRow';
import PricesAsOf from '../../../components/products/PricesAsOf';
import useDeviceCatalog from '../../../hooks/data/useDeviceCatalog';
import useNewestPrices from '../../../hooks/data/useNewestPrices';
import useQuery from '../../../hooks/data/useQuery';
import useToday from '../../../hooks/device/useToday';
import { datesOf } from './components/datesOf';

const withIds = (catalog, ids) =>
  catalog.isComplete() ? sortBy(catalog.withIds(ids), 'name') : undefined;

const PromotionScreen = ({ id }) => {
  const today = useToday();
  const query = useQuery(promotionQuery(id));
  const onDevice = useDeviceCatalog(withIds, query.data?.productIds);
  const products = useNewestPrices(query.data?.products) ?? onDevice;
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
            <PricesAsOf products={products} isCurrent={query.isCurrent} />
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
