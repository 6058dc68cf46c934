import { totesWithLabel } from '@amberline/rules/receiving';
import usePane from '../../../../hooks/screen/usePane';

/** Answers with a function that opens the tote whose label a code is, and says whether there was one. */
const useToteLabels = totes => {
  const pane = usePane();

  return code => {
    const labelled = totesWithLabel(totes, code);
    // Labels are reused, so a tote still to be received comes before one that is done.
    const open = labelled.filter(tote => tote.status !== 'received');
    if (open.length > 1) {
      pane.show('ToteChoice', { code });
    } else if (labelled.length > 0) {
      pane.show('Tote', { id: (open[0] ?? labelled[0]).id });
    }
    return labelled.length > 0;
  };
};

export default useToteLabels;
