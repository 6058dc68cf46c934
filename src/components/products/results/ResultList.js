import { StyleSheet, View } from 'react-native';
import useToday from '../../../hooks/device/useToday';
import { colors } from '../../../styles/colors';
import { layout, radius } from '../../../styles/layout';
import Button from '../../controls/Button';
import Notice from '../../feedback/Notice';
import List from '../../frame/List';
import PricesAsOf from '../PricesAsOf';
import NameHeading from './NameHeading';
import PackageRow from './PackageRow';
import QueryNotices from './QueryNotices';
import { toCards } from './toCards';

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
    <View style={layout.stack}>
      {reason && <Notice {...reason} />}
      <View style={styles.card}>
        <NameHeading
          product={packages[0]}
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
          <>
            <QueryNotices search={search} />
            <PricesAsOf products={products} isCurrent={search.isCurrent} />
          </>
        )
      }
      renderItem={renderCard}
      empty={nothingFound(search, onRetype)}
    />
  );
};

export default ResultList;

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
});
