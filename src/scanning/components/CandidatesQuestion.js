import CandidatesSheet from './CandidatesSheet';

/** Asks which product it is, while a scan fits several. */
const CandidatesQuestion = ({ scanner: { candidates, choose } }) =>
  candidates && (
    <CandidatesSheet
      products={candidates}
      onPick={choose}
      onClose={() => choose(null)}
    />
  );

export default CandidatesQuestion;
