import { mostOrderedQuery } from '../../../../api/buying';
import Heading from '../../../../components/Heading';
import List from '../../../../components/List';
import Menu from '../../../../components/Menu';
import QuickOrderRow from '../../../../components/orders/QuickOrderRow';
import PricesAsOf from '../../../../components/products/PricesAsOf';
import { SEARCH_HINT } from '../../../../components/products/ProductPicker';
import useLatestPrices from '../../../../hooks/useLatestPrices';
import useList from '../../../../hooks/useList';
import useToday from '../../../../hooks/useToday';

/** What Products shows while nothing is typed. */
const MostOrdered = () => {
  const today = useToday();
  const list = useList(mostOrderedQuery());
  const items = useLatestPrices(list.items) ?? [];

  return (
    <List
      list={{ items, refresh: list.refresh }}
      header={
        <>
          <Menu
            rows={[
              {
                screen: 'Promotions',
                icon: 'tag-outline',
                label: 'Promotions',
              },
            ]}
          />
          {items.length > 0 && <Heading>Your store orders these most</Heading>}
          <PricesAsOf product={items[0]} isFresh={list.isFresh} />
        </>
      }
      renderItem={product => <QuickOrderRow product={product} today={today} />}
      empty={SEARCH_HINT}
    />
  );
};

export default MostOrdered;
