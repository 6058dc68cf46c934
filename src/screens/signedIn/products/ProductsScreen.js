import SearchField from '../../../components/fields/SearchField';
import Screen from '../../../components/frame/Screen';
import Toolbar from '../../../components/frame/Toolbar';
import PackMatch from '../../../components/packs/PackMatch';
import SearchResults from '../../../components/products/results/SearchResults';
import useProductSearch from '../../../hooks/data/useProductSearch';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import usePane from '../../../hooks/screen/usePane';
import MostOrdered from './components/MostOrdered';
import useFocusWhenWanted from './components/useFocusWhenWanted';

const ProductsScreen = () => {
  const pane = usePane();
  const [typed, setTyped] = useBrowsing('productSearch');
  const search = useProductSearch(typed);
  const field = useFocusWhenWanted();
  const selectedId = pane.openRoute?.params?.id;

  const open = product => pane.open('Product', { id: product.id });

  return (
    <Screen title="Products">
      <Toolbar>
        <SearchField
          ref={field}
          label="Name, NDC or item number"
          value={typed}
          onChangeText={setTyped}
        />
        <PackMatch text={search.text} />
      </Toolbar>
      {search.text ? (
        <SearchResults
          search={search}
          selectedId={selectedId}
          canAdd
          onPick={open}
          onRetype={setTyped}
        />
      ) : (
        <MostOrdered />
      )}
    </Screen>
  );
};

export default ProductsScreen;
