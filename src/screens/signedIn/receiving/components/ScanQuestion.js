import { noteInput, problemWith, qtyInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../../components/Button';
import Field from '../../../../components/Field';
import ProductTitle from '../../../../components/products/ProductTitle';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import { layout } from '../../../../styles/layout';
import { typedNumber } from '../../../../utils/text';

const PACKS = {
  case: 'This code is on a case.',
  inner: 'This code is from inside a package.',
};

const HowMany = ({ question: { item }, answer }) => {
  const [typed, setTyped] = useState(item.count ? String(item.count) : '');
  const problem = problemWith(qtyInput, typedNumber(typed));
  const finish = () => !problem && answer.howMany(typedNumber(typed));
  return (
    <Sheet
      title="How many?"
      onClose={answer.skip}
      actions={
        <Button
          label="Count them"
          disabled={Boolean(problem)}
          onPress={finish}
        />
      }
    >
      <View style={layout.row}>
        <ProductTitle product={item.product} />
      </View>
      <Text>{`${PACKS[item.pack]} How many whole packages are there?`}</Text>
      <Field
        label="Packages"
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmit={finish}
        error={typed !== '' && problem}
        autoFocus
      />
    </Sheet>
  );
};

const WhichTote = ({ question: { item, other }, answer, tote }) => (
  <Sheet
    title="Expected in another tote"
    onClose={answer.skip}
    actions={
      <>
        <Button
          label={`Count it in ${other.barcode}`}
          onPress={() => answer.whichTote(other)}
        />
        <Button
          kind="outline"
          label="Keep it here as an overage"
          onPress={() => answer.whichTote(tote)}
        />
      </>
    }
  >
    <View style={layout.row}>
      <ProductTitle product={item.product} />
    </View>
    <Text>{`Invoice ${other.invoiceNumber} has this in ${other.barcode}, where it is still to be counted.`}</Text>
  </Sheet>
);

const Unknown = ({ question: { code }, answer }) => {
  const [note, setNote] = useState('');
  const problem = problemWith(noteInput, note);
  return (
    <Sheet
      title="Keep this code"
      onClose={answer.skip}
      actions={
        <Button
          label="Keep it"
          disabled={Boolean(problem)}
          onPress={() => answer.unknown(note.trim())}
        />
      }
    >
      <Text>{`${code} goes to the wholesaler with the receipt.`}</Text>
      <Field
        label="What is it, and how many?"
        value={note}
        onChangeText={setNote}
        error={problem}
        multiline
        autoFocus
      />
    </Sheet>
  );
};

const SHEETS = { howMany: HowMany, whichTote: WhichTote, unknown: Unknown };

const ScanQuestion = props => {
  const QuestionSheet = SHEETS[props.question.kind];
  return <QuestionSheet key={props.question.id} {...props} />;
};

export default ScanQuestion;
