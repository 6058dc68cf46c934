import { useState } from 'react';
import useProductSearch from '../../../hooks/data/useProductSearch';
import useBackPress from '../../../hooks/device/useBackPress';
import ResultList from './ResultList';

/** Every package of one of the names that `text` finds. */
const AllPackages = ({ text, name, onClose, ...props }) => {
  const search = useProductSearch(text, name);
  useBackPress(true, onClose);
  return <ResultList search={search} {...props} onCloseName={onClose} />;
};

/**
 * `search` is what useProductSearch answers. With `canAdd`, each row has a button that adds to the
 * order. `onRetype` is given the text of a "Did you mean" that was taken.
 */
const SearchResults = ({ search, ...props }) => {
  const [opened, setOpened] = useState(null);
  const { text } = search;
  if (opened && opened.text !== text) {
    setOpened(null);
  }

  // The key gives each query a list of its own, which starts at the top.
  return opened ? (
    <AllPackages {...opened} {...props} onClose={() => setOpened(null)} />
  ) : (
    <ResultList
      key={text}
      search={search}
      {...props}
      onOpenName={name => setOpened({ text, name })}
    />
  );
};

export default SearchResults;
