import { nameInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import { View } from 'react-native';
import { batchQuery, retailPricesQuery } from '../../../../api/labels';
import EditButtons from '../../../../components/controls/EditButtons';
import Toggle from '../../../../components/controls/Toggle';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import DetailsSheet from '../../../../components/sheets/DetailsSheet';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import useQuery from '../../../../hooks/data/useQuery';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import LabelPreview from '../../../../printing/components/LabelPreview';
import {
  deleteBatch,
  renameBatch,
  showPriceOnLabels,
} from '../../../../redux/thunks/batches';
import { layout } from '../../../../styles/layout';
import BatchStatusBadge from './BatchStatusBadge';
import OutdatedLabels from './OutdatedLabels';

const FIELDS = { name: { label: 'Name', input: nameInput } };

const BatchHeading = ({ batch, prices, outdated, missingRole, onSearch }) => {
  const attempt = useAttempt();
  const retailPrices = useQuery(retailPricesQuery());
  const [isEditing, setIsEditing] = useState(false);
  const newest = batch.items.at(-1)?.product;

  return (
    <>
      <SetAsideNotice query={batchQuery(batch.id)} />
      {missingRole && <Notice title={missingRole} />}
      {!retailPrices.data && retailPrices.error && (
        <Notice
          tone="warning"
          title="Your retail prices are not on this device yet"
          detail="Labels print without them until they have loaded."
        />
      )}
      <OutdatedLabels count={outdated} />
      <Card>
        <View style={layout.rowTop}>
          <Text variant="heading" style={layout.fill}>
            {batch.name}
          </Text>
          <BatchStatusBadge status={batch.status} />
        </View>
        {newest && <LabelPreview product={newest} prices={prices[newest.id]} />}
        {!missingRole && (
          <>
            <Toggle
              label="Print our cost on the labels"
              value={batch.showPrice}
              onChange={isOn => attempt(showPriceOnLabels(batch.id, isOn))}
            />
            <EditButtons
              editLabel="Rename or delete"
              onAddProduct={onSearch}
              onEdit={() => setIsEditing(true)}
            />
          </>
        )}
      </Card>
      {isEditing && (
        <DetailsSheet
          noun="batch"
          fields={FIELDS}
          values={batch}
          saving={({ name }) => renameBatch(batch.id, name)}
          deletion={deleteBatch(batch.id)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default BatchHeading;
