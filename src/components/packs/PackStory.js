import { packsQuery } from '../../api/packs';
import useQuery from '../../hooks/data/useQuery';
import usePane from '../../hooks/screen/usePane';
import { layout } from '../../styles/layout';
import Button from '../controls/Button';
import Text from '../display/Text';
import Notice from '../feedback/Notice';
import PackRecord from './PackRecord';
import { recordsOf } from './records';

const LOT_RECORDS = 2;

/** `isOnlyReading` is false where the code reads several ways, of which most will find nothing. */
const Story = ({ product, reading: { lot, serial }, isOnlyReading }) => {
  const pane = usePane();
  const { data, error } = useQuery(packsQuery(lot ?? serial, product.id));

  if (!data?.items.length) {
    const words = data
      ? {
          title: 'No record of this pack',
          detail: 'Neither it nor its lot was scanned in at this store.',
        }
      : error && {
          title: "This pack's record didn't load",
          detail: error.message,
        };
    return isOnlyReading && words && <Notice icon="history" {...words} />;
  }

  const own = data.items.filter(pack => serial && pack.serial === serial);
  const records = recordsOf(own.length > 0 ? own : data.items);
  const isMissing = own.length === 0 && product.serialized && Boolean(serial);
  return (
    <>
      {isMissing && (
        <Notice
          icon="history"
          title={`Serial ${serial} was not scanned in`}
          detail="Other packs of its lot were."
        />
      )}
      {records.slice(0, LOT_RECORDS).map(record => (
        <PackRecord key={record.id} record={record}>
          <Text variant="heading" style={layout.fill}>
            {own.length > 0 ? 'This pack' : 'This lot'}
          </Text>
        </PackRecord>
      ))}
      {records.length > LOT_RECORDS && (
        <Button
          kind="outline"
          isSmall
          label={`All ${records.length} deliveries`}
          onPress={() =>
            pane.open('Packs', { text: own.length > 0 ? serial : lot })
          }
        />
      )}
    </>
  );
};

/** How a scanned pack came to the store, by each of the `readings` of its code. */
const PackStory = ({ product, readings = [] }) =>
  readings
    .filter(({ lot, serial }) => lot || serial)
    .map(reading => (
      <Story
        key={[reading.lot, reading.serial].join()}
        product={product}
        reading={reading}
        isOnlyReading={readings.length === 1}
      />
    ));

export default PackStory;
