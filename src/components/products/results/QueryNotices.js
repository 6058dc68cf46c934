import Notice from '../../feedback/Notice';

const quoted = words => words.map(word => `“${word}”`).join(' and ');

/** Says where the search did not go by what was typed. */
const QueryNotices = ({ search: { corrections, ignored } }) => (
  <>
    {corrections.length > 0 && (
      <Notice
        tone="warning"
        title={`Spelling corrected to ${quoted(corrections.map(({ meant }) => meant))}`}
        detail={`Nothing matches ${quoted(corrections.map(({ typed }) => typed))}. Drug names look alike, so check this is the one.`}
      />
    )}
    {ignored.length > 0 && (
      <Notice tone="warning" title={`Searched without ${quoted(ignored)}`} />
    )}
  </>
);

export default QueryNotices;
