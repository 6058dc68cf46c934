import { useState } from 'react';
import { packsQuery } from '../../../api/packs';
import ReturnButton from '../../../components/claims/ReturnButton';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import Toolbar from '../../../components/frame/Toolbar';
import PackRecord from '../../../components/packs/PackRecord';
import { recordsOf } from '../../../components/packs/records';
import ProductTitle from '../../../components/products/ProductTitle';
import useList from '../../../hooks/data/useList';
import useSearchText from '../../../hooks/screen/useSearchText';

const PacksScreen = ({ text: initialText = '' }) => {
  const [typed, setTyped] = useState(initialText);
  const text = useSearchText(typed);
  const packs = useList(text ? packsQuery(text) : null);

  return (
    <Screen title="Find a pack">
      <Toolbar>
        <SearchField
          label="Lot or serial number"
          value={typed}
          onChangeText={setTyped}
        />
      </Toolbar>
      {text ? (
        <List
          list={{ ...packs, items: packs.items && recordsOf(packs.items) }}
          renderItem={record => (
            <PackRecord
              record={record}
              actions={
                <ReturnButton
                  product={record.product}
                  known={{
                    lot: record.lot,
                    serial: record.serials.includes(text) ? text : null,
                  }}
                />
              }
            >
              <ProductTitle product={record.product} />
            </PackRecord>
          )}
          empty={{
            icon: 'magnify-close',
            title: `No pack was scanned in as “${text}”`,
            message:
              'Type the whole lot or serial. Packs that were counted without their 2D code have neither.',
          }}
        />
      ) : (
        <EmptyState
          icon="data-matrix-scan"
          title="Where did this pack come from?"
          message="Scan its 2D code, or type its lot or serial, to see its invoice, its price and who received it."
        />
      )}
    </Screen>
  );
};

export default PacksScreen;
