import { useState } from 'react';
import { View } from 'react-native';
import { toteQuery } from '../../../../api/receiving';
import Button from '../../../../components/controls/Button';
import Segments from '../../../../components/controls/Segments';
import Card from '../../../../components/display/Card';
import Facts from '../../../../components/display/Facts';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import List from '../../../../components/frame/List';
import Screen from '../../../../components/frame/Screen';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import ClaimNotice from '../../../../components/totes/ClaimNotice';
import useToday from '../../../../hooks/device/useToday';
import usePane from '../../../../hooks/screen/usePane';
import { layout } from '../../../../styles/layout';
import { formatMoment } from '../../../../utils/time';
import CountedLine from './CountedLine';
import UnknownItems from './UnknownItems';

const ReceivedTote = ({ tote, scanner, onRefresh }) => {
  const pane = usePane();
  const today = useToday();
  const [shownId, setShownId] = useState(tote.id);
  const recount = tote.recounts.find(({ id }) => id === shownId);
  const { lines, receivedBy, receivedAt, note, unknownItems } = recount ?? tote;
  const segments = Object.fromEntries([
    [tote.id, 'Receipt'],
    ...tote.recounts.map(({ id }, index) => [id, `Recount ${index + 1}`]),
  ]);

  return (
    <Screen title="Tote" scanner={scanner}>
      {tote.recounts.length > 0 && (
        <Segments options={segments} value={shownId} onChange={setShownId} />
      )}
      <List
        list={{ items: lines, refresh: onRefresh }}
        keyOf={line => line.productId}
        renderItem={line => <CountedLine line={line} today={today} isFinal />}
        header={
          <>
            <SetAsideNotice query={toteQuery(tote.id)} />
            <Card>
              <View style={layout.spread}>
                <Text variant="heading">{tote.barcode}</Text>
                <Button
                  kind="outline"
                  isSmall
                  label={`Invoice ${tote.invoiceNumber}`}
                  onPress={() => pane.open('Invoice', { id: tote.invoiceId })}
                />
              </View>
              <Notice
                tone={recount ? 'info' : 'good'}
                title={`${recount ? 'Recounted' : 'Received'} by ${receivedBy}, ${formatMoment(receivedAt)}`}
              />
              {tote.claim && !recount && <ClaimNotice claim={tote.claim} />}
              {Boolean(note) && <Facts facts={{ Note: note }} />}
            </Card>
            <UnknownItems items={unknownItems} />
          </>
        }
      />
    </Screen>
  );
};

export default ReceivedTote;
