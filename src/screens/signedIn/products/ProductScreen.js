import { isAvailable } from '@amberline/rules/prices';
import { productQuery } from '../../../api/products';
import Button from '../../../components/controls/Button';
import Card from '../../../components/display/Card';
import Facts from '../../../components/display/Facts';
import Page from '../../../components/frame/Page';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import PackStory from '../../../components/packs/PackStory';
import { packageOf } from '../../../components/products/ProductTitle';
import useDeviceCatalog from '../../../hooks/data/useDeviceCatalog';
import useQuery from '../../../hooks/data/useQuery';
import useToday from '../../../hooks/device/useToday';
import useAddLabels from '../../../hooks/tasks/useAddLabels';
import { newestAnswer, withNewestPrice } from '../../../offline/newest';
import AddToOrderBar from './components/AddToOrderBar';
import Equivalents from './components/Equivalents';
import PackWarnings from './components/PackWarnings';
import ProductSummary from './components/ProductSummary';
import PurchaseHistory from './components/PurchaseHistory';
import ReturnPackButton from './components/ReturnPackButton';

const withId = (catalog, id) => catalog.withIds([id])[0];

const ProductScreen = ({ id, scan }) => {
  const addLabels = useAddLabels();
  const today = useToday();
  const query = useQuery(productQuery(id));
  const onDevice = useDeviceCatalog(withId, id);

  const product = query.data
    ? withNewestPrice(query.data, onDevice)
    : newestAnswer(query, onDevice);
  if (!product) {
    return <PendingScreen title="Product" query={query} />;
  }

  const canBeHad = isAvailable(product.price.status);
  const equivalents = <Equivalents product={product} today={today} />;
  return (
    <Screen title="Product">
      <Page onRefresh={query.refresh}>
        <PackWarnings productId={id} scan={scan} today={today} />
        <ProductSummary
          product={product}
          today={today}
          isCurrent={query.isCurrent}
        />
        {!canBeHad && equivalents}
        {scan && (
          <ReturnPackButton product={product} scan={scan} today={today} />
        )}
        <PackStory product={product} readings={scan?.readings} />
        <PurchaseHistory product={product} offersReturn={!scan} />
        <Card>
          <Facts
            facts={{
              Description: product.description,
              'Pack size': packageOf(product),
              'Generic name': product.genericName,
              Brand: product.brandName,
              Storage: product.refrigerated && 'Refrigerated',
              UPC: product.upc,
              Sale: product.rx ? 'Prescription only' : 'Over the counter',
            }}
          />
          <Button
            kind="outline"
            isSmall
            icon="label-outline"
            label="Add to label batch"
            onPress={() => addLabels([product])}
          />
        </Card>
        {canBeHad && equivalents}
      </Page>
      <AddToOrderBar product={product} />
    </Screen>
  );
};

export default ProductScreen;
