import { productQuery } from '../../../api/products';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Facts from '../../../components/Facts';
import Page from '../../../components/Page';
import PendingScreen from '../../../components/PendingScreen';
import { packageOf } from '../../../components/products/ProductTitle';
import Screen from '../../../components/Screen';
import useAddLabels from '../../../hooks/useAddLabels';
import useDeviceCatalog from '../../../hooks/useDeviceCatalog';
import useQuery from '../../../hooks/useQuery';
import useToday from '../../../hooks/useToday';
import AddToOrderBar from './components/AddToOrderBar';
import Equivalents from './components/Equivalents';
import PackWarnings from './components/PackWarnings';
import ProductSummary from './components/ProductSummary';
import PurchaseHistory from './components/PurchaseHistory';

const withId = (catalog, id) => catalog.withIds([id])[0];

const ProductScreen = ({ id, scan }) => {
  const addLabels = useAddLabels();
  const today = useToday();
  const query = useQuery(productQuery(id));
  const onDevice = useDeviceCatalog(withId, id);

  const isDeviceNewer =
    query.data === undefined ||
    onDevice?.price.fetchedAt > query.data?.price.fetchedAt;
  const product = isDeviceNewer ? onDevice : query.data;
  if (!product) {
    return <PendingScreen title="Product" query={query} />;
  }

  return (
    <Screen title="Product">
      <Page onRefresh={query.refresh}>
        <PackWarnings productId={id} scan={scan} today={today} />
        <ProductSummary
          product={product}
          today={today}
          isFresh={query.isFresh}
        />
        <PurchaseHistory productId={id} />
        <Card>
          <Facts
            facts={{
              Description: product.description,
              'Pack size': packageOf(product),
              'Generic name': product.genericName,
              Brand: product.brandName,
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
        <Equivalents product={product} today={today} />
      </Page>
      <AddToOrderBar product={product} />
    </Screen>
  );
};

export default ProductScreen;
