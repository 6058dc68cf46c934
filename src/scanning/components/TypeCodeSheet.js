import { useState } from 'react';
import Button from '../../components/controls/Button';
import Text from '../../components/display/Text';
import Field from '../../components/fields/Field';
import Sheet from '../../components/sheets/Sheet';
import useScans from '../hooks/useScans';

const TypeCodeSheet = ({ onClose }) => {
  const { router } = useScans();
  const [code, setCode] = useState('');

  const finish = text => {
    onClose();
    if (text.trim()) {
      router.toScreen(text);
    }
  };

  return (
    <Sheet
      title="Type the code"
      onClose={onClose}
      onScan={onClose}
      passesScans
      actions={
        <Button
          label="Use this code"
          disabled={!code.trim()}
          onPress={() => finish(code)}
        />
      }
    >
      <Field
        label="NDC, UPC or item number"
        value={code}
        onChangeText={setCode}
        onSubmit={finish}
        keyboardType="numbers-and-punctuation"
        autoFocus
      />
      <Text variant="detail">
        For a worn label, or the tiny barcode on a vial. Type an NDC with its
        hyphens.
      </Text>
    </Sheet>
  );
};

export default TypeCodeSheet;
