import { dollars } from '@amberline/rules/money';
import { View } from 'react-native';
import ClaimNotice from '../../../../components/claims/ClaimNotice';
import { reasonWords } from '../../../../components/claims/claimWords';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import LineDetails from '../../../../components/documents/LineDetails';
import LineName from '../../../../components/documents/LineName';
import usePane from '../../../../hooks/screen/usePane';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import { formatMoment } from '../../../../utils/time';

const ClaimLine = ({ line }) => (
  <View>
    <LineName name={line.name} />
    <LineDetails
      product={line}
      more={[
        line.lot && `Lot ${line.lot}`,
        line.serial && `Serial ${line.serial}`,
      ]}
    />
    <View style={layout.spread}>
      <Text variant="label">{`${line.qty} ${reasonWords(line.reason)}`}</Text>
      {line.amount && <Text variant="label">{dollars(line.amount)}</Text>}
    </View>
  </View>
);

/** A whole claim, with up to `maxLines` of its lines. */
const ClaimCard = ({ claim, maxLines = Infinity }) => {
  const pane = usePane();
  const { id, lines, note, invoiceId, toteId } = claim;
  const link = (label, screen, target) => (
    <Button
      kind="outline"
      isSmall
      label={label}
      onPress={() => pane.open(screen, { id: target })}
    />
  );

  return (
    <Card testID="claim">
      <View style={layout.spread}>
        <Text variant="strong">
          {toteId ? 'Claimed at receiving' : 'Return'}
        </Text>
        <Text variant="detail">
          {dotted(claim.claimedBy, formatMoment(claim.createdAt))}
        </Text>
      </View>
      <ClaimNotice claim={{ ...claim, lines: [] }} />
      {lines.slice(0, maxLines).map((line, at) => (
        <ClaimLine key={at} line={line} />
      ))}
      {Boolean(note) && (
        <Text variant="detail">{`Your store's note: ${note}`}</Text>
      )}
      {invoiceId && (
        <View style={layout.wrap}>
          {lines.length > maxLines &&
            link(`All ${lines.length} lines`, 'Claim', id)}
          {link(`Invoice ${claim.invoiceNumber}`, 'Invoice', invoiceId)}
          {toteId && link(claim.toteBarcode, 'Tote', toteId)}
        </View>
      )}
    </Card>
  );
};

export default ClaimCard;
