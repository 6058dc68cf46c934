import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { toteQuery } from '../../../../api/receiving';
import Segments from '../../../../components/controls/Segments';
import Lines from '../../../../components/documents/Lines';
import { BY_NAME } from '../../../../components/documents/sorts';
import useLines from '../../../../components/documents/useLines';
import Screen from '../../../../components/frame/Screen';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import useToday from '../../../../hooks/device/useToday';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';
import CountedLine from './CountedLine';
import { lineProblems } from './lineProblems';
import ReceiptNotices from './ReceiptNotices';
import StrandedCounts from './StrandedCounts';
import UnknownItems from './UnknownItems';

const COLUMNS = [
  { key: 'lots', title: 'Lot', width: 200, align: 'flex-start' },
  { key: 'progress', title: 'Received', width: 110, corner: 'top' },
];

const ReceivedTote = ({ tote, scanner, onRefresh }) => {
  const checks = {
    openRecalls: useSelector(selectOpenRecalls),
    today: useToday(),
  };
  const receipts = [tote, ...tote.recounts];
  // A recount that was just saved is what its clerk expects to see.
  const unsentAt = receipts.findIndex(({ isUnsent }) => isUnsent);
  const [shownAt, setShownAt] = useState(Math.max(unsentAt, 0));
  const receipt = receipts[shownAt] ?? tote;

  const isWell = line => lineProblems(line, checks, true).length === 0;
  const view = useLines(receipt.lines, {
    sorts: {
      'Problems first': lines => sortBy(BY_NAME.Name(lines), isWell),
      ...BY_NAME,
    },
  });

  return (
    <Screen
      title={tote.barcode}
      subtitle="Scan the next tote's label"
      hasCart={false}
      scanner={scanner}
    >
      {receipts.length > 1 && (
        <Segments
          options={receipts.map((_, at) => (at ? `Recount ${at}` : 'Receipt'))}
          value={String(shownAt)}
          onChange={at => setShownAt(Number(at))}
        />
      )}
      <Lines
        view={view}
        columns={COLUMNS}
        onRefresh={onRefresh}
        renderLine={line => (
          <CountedLine
            columns={COLUMNS}
            line={line}
            today={checks.today}
            isFinal
          />
        )}
        header={
          <>
            <SetAsideNotice query={toteQuery(tote.id)} />
            <StrandedCounts />
            <ReceiptNotices tote={tote} receipt={receipt} />
            <UnknownItems items={receipt.unknownItems} />
          </>
        }
      />
    </Screen>
  );
};

export default ReceivedTote;
