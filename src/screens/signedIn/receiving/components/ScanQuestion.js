import { qtyInput } from '@amberline/rules/inputs';
import { View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import ProductTitle from '../../../../components/products/ProductTitle';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import Sheet from '../../../../components/sheets/Sheet';
import { layout } from '../../../../styles/layout';
import WhichLotSheet from './WhichLotSheet';

const PACKS = {
  case: 'This code is on a case.',
  inner: 'This code is from inside a package.',
};

const HowMany = ({ question: { item }, answer }) => (
  <NumberSheet
    title="How many?"
    label="Packages"
    input={qtyInput}
    initial={item.count}
    saveLabel="Count them"
    onSave={answer.howMany}
    onClose={answer.skip}
    passesScans
  >
    <View style={layout.row}>
      <ProductTitle product={item.product} />
    </View>
    <Text>{`${PACKS[item.pack]} How many whole packages are there?`}</Text>
  </NumberSheet>
);

const WhichTote = ({ question: { item, other }, answer, container }) => (
  <Sheet
    title="Expected in another tote"
    onClose={answer.skip}
    passesScans
    actions={
      <>
        <Button
          label={`Count it in ${other.barcode}`}
          onPress={() => answer.whichTote(other)}
        />
        <Button
          kind="outline"
          label="Keep it here as an overage"
          onPress={() => answer.whichTote(container)}
        />
      </>
    }
  >
    <View style={layout.row}>
      <ProductTitle product={item.product} />
    </View>
    <Text>{`The invoice has this in ${other.barcode}, where it is still to be counted.`}</Text>
  </Sheet>
);

const SHEETS = {
  whichLot: WhichLotSheet,
  howMany: HowMany,
  whichTote: WhichTote,
};

const ScanQuestion = props => {
  const QuestionSheet = SHEETS[props.question.kind];
  return <QuestionSheet key={props.question.id} {...props} />;
};

export default ScanQuestion;
