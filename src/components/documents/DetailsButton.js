import { useState } from 'react';
import IconButton from '../controls/IconButton';
import DetailsSheet from '../sheets/DetailsSheet';

/** For a document's header. Its other props are the DetailsSheet's that it opens. */
const DetailsButton = ({ label, ...sheet }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DetailsSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default DetailsButton;
