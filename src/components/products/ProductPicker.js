import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useProductSearch from '../../hooks/data/useProductSearch';
import CandidatesQuestion from '../../scanning/components/CandidatesQuestion';
import ScanOutcome from '../../scanning/components/ScanOutcome';
import useProductScanner from '../../scanning/hooks/useProductScanner';
import { colors } from '../../styles/colors';
import EmptyState from '../feedback/EmptyState';
import SearchField from '../fields/SearchField';
import Toolbar from '../frame/Toolbar';
import Sheet from '../sheets/Sheet';
import SearchResults from './results/SearchResults';

export const SEARCH_HINT = {
  icon: 'magnify',
  title: 'Find a product',
  message:
    'Type a name and strength, such as “atorv 20”, or a manufacturer, NDC or item number.',
};

const ProductPicker = ({ title, initialText = '', onPick, onClose }) => {
  const [typed, setTyped] = useState(initialText);
  const search = useProductSearch(typed);

  const pick = product => {
    onClose();
    onPick(product);
  };

  const scanner = useProductScanner({
    onProduct: ({ product }) => {
      pick(product);
      return {};
    },
    onUnknown: () => ({ action: null }),
  });

  return (
    <>
      <Sheet title={title} isTall onClose={onClose} onScan={scanner.onCode}>
        <Toolbar>
          <SearchField
            label="Find a product"
            value={typed}
            onChangeText={setTyped}
            autoFocus
          />
        </Toolbar>
        <ScanOutcome scanner={scanner} />
        <View style={styles.results}>
          {search.text ? (
            <SearchResults search={search} onPick={pick} onRetype={setTyped} />
          ) : (
            <EmptyState {...SEARCH_HINT} />
          )}
        </View>
      </Sheet>
      <CandidatesQuestion scanner={scanner} />
    </>
  );
};

export default ProductPicker;

const styles = StyleSheet.create({
  results: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
});
