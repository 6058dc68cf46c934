import { useState } from 'react';
import Button from '../controls/Button';
import ReturnSheet from './ReturnSheet';

/** Its other props are the ReturnSheet's that it opens. */
const ReturnButton = ({ label = 'Return for credit', ...sheet }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        isSmall
        icon="keyboard-return"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReturnSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default ReturnButton;
