import { isAvailable } from '@amberline/rules/prices';
import { useState } from 'react';
import { substitutesQuery } from '../../../../api/products';
import Button from '../../../../components/controls/Button';
import Heading from '../../../../components/display/Heading';
import Text from '../../../../components/display/Text';
import { perUnit } from '../../../../components/products/Price';
import ProductRow from '../../../../components/products/ProductRow';
import useDeviceCatalog from '../../../../hooks/data/useDeviceCatalog';
import useQuery from '../../../../hooks/data/useQuery';
import usePane from '../../../../hooks/screen/usePane';
import { newestAnswer } from '../../../../offline/newest';

const SHOWN_AT_FIRST = 5;

const inGroup = (catalog, group) => ({ items: catalog.equivalents(group) });

const Equivalents = ({ product, today }) => {
  const pane = usePane();
  const [showsAll, setShowsAll] = useState(false);
  const live = useQuery(substitutesQuery(product.id));
  const onDevice = useDeviceCatalog(inGroup, product.equivalenceGroup);
  const others = newestAnswer(live, onDevice)?.items.filter(
    other => other.id !== product.id,
  );
  if (!others) {
    return null;
  }

  const shown = showsAll ? others : others.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Heading>
        {isAvailable(product.price.status)
          ? 'Equivalents'
          : 'Substitutes in stock'}
      </Heading>
      <Text variant="detail">
        {others.length > 0
          ? 'As the wholesaler groups them, cheapest per unit first.'
          : 'The wholesaler has no equivalent in stock.'}
      </Text>
      {shown.map(other => (
        <ProductRow
          key={other.id}
          product={other}
          today={today}
          note={perUnit(today, other)}
          onPress={() => pane.open('Product', { id: other.id })}
        />
      ))}
      {shown.length < others.length && (
        <Button
          kind="quiet"
          label={`Show all ${others.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
};

export default Equivalents;
