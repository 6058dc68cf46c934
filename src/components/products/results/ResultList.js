import { StyleSheet, View } from 'react-native';
import useToday from '../../../hooks/device/useToday';
import { colors } from '../../../styles/colors';
import { radius, space } from '../../../styles/layout';
import Button from '../../controls/Button';
import List from '../../frame/List';
import PricesAsOf from '../PricesAsOf';
import NameHeading from './NameHeading';
import PackageRow from './PackageRow';
import ResultNote from './ResultNote';
import { toCards } from './toCards';

const quoted = words => words.map(word => `“${word}”`).join(' and ');

/** Says where the search did not go by what was typed. */
const QueryNotices = ({ search: { corrections, ignored } }) => (
  <>
    {corrections.length > 0 && (
      <ResultNote
        tone="warning"
        title={`Spelling corrected to ${quoted(corrections.map(({ meant }) => meant))}`}
        detail="Drug names look alike, so check this is the one."
      />
    )}
    {ignored.length > 0 && (
      <ResultNote
        tone="warning"
        title={`Searched without ${quoted(ignored)}`}
      />
    )}
  </>
);

const nothingFound = ({ text, suggestions }, onRetype) => ({
  icon: 'magnify-close',
  title: `Nothing matches “${text}”`,
  message:
    suggestions.length > 0
      ? 'It may not be stocked. A name that looks like it may be another drug.'
      : 'Check the spelling, use fewer words, or try the NDC.',
  children: suggestions.map(({ typed, meant }) => (
    <Button
      key={`${typed} ${meant}`}
      kind="outline"
      label={`Did you mean “${meant}”?`}
      onPress={() => onRetype(text.toLowerCase().replace(typed, meant))}
    />
  )),
});

const ResultList = ({
  search,
  selectedId,
  canAdd,
  onPick,
  onRetype,
  onOpenName,
  onCloseName,
}) => {
  const today = useToday();
  const products = search.items && [...search.items, ...search.closest];

  const renderCard = ({ packages, reason, hasMore }) => (
    <View style={styles.stack}>
      {reason && <ResultNote {...reason} />}
      <View style={styles.card}>
        <NameHeading
          packages={packages}
          onOpen={hasMore && onOpenName}
          onClose={onCloseName}
        />
        {packages.map(product => (
          <PackageRow
            key={product.id}
            product={product}
            today={today}
            isSelected={product.id === selectedId}
            canAdd={canAdd}
            onPress={() => onPick(product)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <List
      list={{ ...search, items: products && toCards(products) }}
      header={
        products?.length > 0 && (
          <View style={styles.header}>
            <PricesAsOf products={products} isCurrent={search.isCurrent} />
            <QueryNotices search={search} />
          </View>
        )
      }
      style={styles.list}
      renderItem={renderCard}
      empty={nothingFound(search, onRetype)}
    />
  );
};

export default ResultList;

const styles = StyleSheet.create({
  list: { paddingTop: space.xs, gap: space.sm },
  header: { gap: space.xs },
  stack: { gap: space.sm },
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
});
