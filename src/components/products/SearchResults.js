import useToday from '../../hooks/device/useToday';
import Notice from '../feedback/Notice';
import List from '../frame/List';
import PricesAsOf from './PricesAsOf';
import ProductRow from './ProductRow';

const quoted = words => words.map(word => `“${word}”`).join(' and ');

/** `search` is what useProductSearch answers. */
const SearchResults = ({ search, selectedId, onPick }) => {
  const today = useToday();
  const { items, corrections, isCurrent, text } = search;
  return (
    <List
      list={search}
      header={
        items?.length > 0 && (
          <>
            {corrections.length > 0 && (
              <Notice
                tone="warning"
                title={`Spelling corrected to ${quoted(corrections.map(({ meant }) => meant))}`}
                detail={`Nothing matches ${quoted(corrections.map(({ typed }) => typed))}. Drug names look alike, so check this is the one.`}
              />
            )}
            <PricesAsOf products={items} isCurrent={isCurrent} />
          </>
        )
      }
      renderItem={product => (
        <ProductRow
          product={product}
          today={today}
          isSelected={product.id === selectedId}
          onPress={() => onPick(product)}
        />
      )}
      empty={{
        icon: 'magnify-close',
        title: `Nothing matches “${text}”`,
        message: 'Check the strength, use fewer words, or try the NDC.',
      }}
    />
  );
};

export default SearchResults;
