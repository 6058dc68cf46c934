import { countOf } from '@amberline/rules/words';
import { View } from 'react-native';
import ClaimNotice from '../../../../components/claims/ClaimNotice';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import Facts from '../../../../components/display/Facts';
import Notice from '../../../../components/feedback/Notice';
import usePane from '../../../../hooks/screen/usePane';
import { layout } from '../../../../styles/layout';
import { formatMoment } from '../../../../utils/time';

const describeReceipt = ({ receivedBy, receivedAt, isUnsent }, isRecount) => {
  const title = `${isRecount ? 'Recounted' : 'Received'} by ${receivedBy}, ${formatMoment(receivedAt)}`;
  if (isUnsent) {
    return {
      tone: 'warning',
      icon: 'cloud-upload-outline',
      title,
      detail: 'Not sent yet. It goes to the wholesaler by itself.',
    };
  }
  return isRecount
    ? {
        tone: 'info',
        title,
        detail: 'A recount claims nothing. The first receipt stands.',
      }
    : { tone: 'good', title };
};

/** What became of a tote's `receipt`, which is the tote itself or one of its recounts. */
const ReceiptNotices = ({ tote, receipt }) => {
  const pane = usePane();
  const { addedLines = [], sharedWith = [], claim } = tote;
  const isRecount = receipt !== tote;

  return (
    <Card>
      <Notice {...describeReceipt(receipt, isRecount)} />
      {claim && !isRecount && (
        <ClaimNotice claim={{ ...claim, isUnsent: tote.isUnsent }} />
      )}
      {addedLines.length > 0 && (
        <Notice
          tone="warning"
          title={`The invoice has gained ${countOf(addedLines.length, 'line')} since this count`}
          detail={[
            ...addedLines.map(({ qty, product }) => `${qty} × ${product.name}`),
            'Nothing of this is claimed. If it did not come, tell the wholesaler.',
          ].join('\n')}
        />
      )}
      {Boolean(receipt.note) && <Facts facts={{ Note: receipt.note }} />}
      <View style={layout.wrap}>
        <Button
          kind="outline"
          isSmall
          label={`Invoice ${tote.invoiceNumber}`}
          onPress={() => pane.open('Invoice', { id: tote.invoiceId })}
        />
        {sharedWith.map(({ id, invoiceNumber }) => (
          <Button
            key={id}
            kind="outline"
            isSmall
            label={`This tote on invoice ${invoiceNumber}`}
            onPress={() => pane.show('Tote', { id })}
          />
        ))}
      </View>
    </Card>
  );
};

export default ReceiptNotices;
