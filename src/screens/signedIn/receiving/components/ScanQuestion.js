import { qtyInput } from '@amberline/rules/inputs';
import { View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import ProductTitle from '../../../../components/products/ProductTitle';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import Sheet from '../../../../components/sheets/Sheet';
import { describeLot } from '../../../../scanning/packWarnings';
import { layout } from '../../../../styles/layout';
import PackChoice from './PackChoice';

const PACKS = {
  case: 'This code is on a case.',
  inner: 'This code is from inside a package.',
};

const WhichLot = ({ question: { item }, answer }) => (
  <Sheet
    title="Which lot is on the pack?"
    onClose={answer.skip}
    passesScans
    actions={
      <Button
        kind="outline"
        label="None of these: count it with no lot"
        onPress={() => answer.whichLot({ ...item.scan, lot: null })}
      />
    }
  >
    <View style={layout.row}>
      <ProductTitle product={item.product} />
    </View>
    {item.readings.map(reading => (
      <PackChoice
        key={describeLot(reading)}
        product={item.product}
        pack={reading}
        onPress={() => answer.whichLot(reading)}
      />
    ))}
    <Text variant="detail">
      The scanner didn't mark where the lot ends. A test scan under More,
      Scanner shows how to set it so that you aren't asked.
    </Text>
  </Sheet>
);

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
  whichLot: WhichLot,
  howMany: HowMany,
  whichTote: WhichTote,
};

/** The sheet for one of `usePackCounter`'s questions. */
const ScanQuestion = props => {
  const QuestionSheet = SHEETS[props.question.kind];
  return <QuestionSheet key={props.question.id} {...props} />;
};

export default ScanQuestion;
