import { mostOrderedQuery } from '../../../../api/buying';
import Menu from '../../../../components/controls/Menu';
import Heading from '../../../../components/display/Heading';
import List from '../../../../components/frame/List';
import QuickOrderRow from '../../../../components/orders/QuickOrderRow';
import PricesAsOf from '../../../../components/products/PricesAsOf';
import { SEARCH_HINT } from '../../../../components/products/ProductPicker';
import useList from '../../../../hooks/data/useList';
import useNewestPrices from '../../../../hooks/data/useNewestPrices';
import useToday from '../../../../hooks/device/useToday';
import usePane from '../../../../hooks/screen/usePane';
import Today from '../../today/Today';

/** What Products shows while nothing is typed. On a tablet, Today is in the pane beside it. */
const MostOrdered = () => {
  const { isSideList } = usePane();
  const today = useToday();
  const list = useList(mostOrderedQuery());
  const items = useNewestPrices(list.items) ?? [];

  return (
    <List
      list={{ items, refresh: list.refresh }}
      header={
        <>
          {!isSideList && <Today />}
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
          <PricesAsOf products={items} isCurrent={list.isCurrent} />
        </>
      }
      renderItem={product => <QuickOrderRow product={product} today={today} />}
      empty={SEARCH_HINT}
    />
  );
};

export default MostOrdered;
