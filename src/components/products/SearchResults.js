import { useState } from 'react';
import AllPackages from './results/AllPackages';
import ResultList from './results/ResultList';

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
