import SearchResults from '../../../components/products/SearchResults';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import useBrowsing from '../../../hooks/useBrowsing';
import usePane from '../../../hooks/usePane';
import useProductSearch from '../../../hooks/useProductSearch';
import MostOrdered from './components/MostOrdered';

const ProductsScreen = () => {
  const pane = usePane();
  const [typed, setTyped] = useBrowsing('productSearch');
  const search = useProductSearch(typed);
  const selectedId = pane.openRoute?.params?.id;

  const open = product => pane.open('Product', { id: product.id });

  return (
    <Screen title="Products">
      <Toolbar>
        <SearchField
          label="Name, NDC or item number"
          value={typed}
          onChangeText={setTyped}
        />
      </Toolbar>
      {search.text ? (
        <SearchResults search={search} selectedId={selectedId} onPick={open} />
      ) : (
        <MostOrdered />
      )}
    </Screen>
  );
};

export default ProductsScreen;
