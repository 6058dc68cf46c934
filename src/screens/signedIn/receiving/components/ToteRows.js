import { unexpectedProducts } from '@amberline/rules/toteCount';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import List from '../../../../components/frame/List';
import useToday from '../../../../hooks/device/useToday';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { selectCount } from '../../../../redux/slices/countsSlice';
import { layout } from '../../../../styles/layout';
import ToteRow from './ToteRow';

const ToteRows = ({ tote, onChange, onReceiveAll, onDiscard }) => {
  const today = useToday();
  const missingRole = useMissingRole('receiver');
  const unexpected = useSelector(
    state => unexpectedProducts(selectCount(state, tote.id), tote),
    shallowEqual,
  );

  return (
    <List
      list={{
        items: [
          ...unexpected.map(product => ({ product, expectedQty: 0 })),
          ...tote.lines,
        ],
      }}
      keyOf={line => line.product.id}
      renderItem={({ product, expectedQty }) => (
        <ToteRow
          toteId={tote.id}
          product={product}
          expectedQty={expectedQty}
          today={today}
          onChange={onChange}
        />
      )}
      header={
        <>
          {missingRole && <Notice title={missingRole} />}
          {tote.status === 'received' && (
            <Notice
              tone="warning"
              title={`${tote.receivedBy ?? 'Someone'} has already received this tote`}
              detail="If you finish, your counts are kept as a recount."
              action={{ label: 'Discard my count', onPress: onDiscard }}
            />
          )}
          <Card style={layout.spread}>
            <View style={layout.shrink}>
              <Text variant="heading">{tote.barcode}</Text>
              <Text variant="detail">{`Invoice ${tote.invoiceNumber}`}</Text>
            </View>
            {!missingRole && (
              <Button
                kind="outline"
                isSmall
                label="Receive entire container"
                onPress={onReceiveAll}
              />
            )}
          </Card>
        </>
      }
    />
  );
};

export default memo(ToteRows);
