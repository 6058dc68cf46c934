import { receiveWhole, totalCounted } from '@amberline/rules/toteCount';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import Lines from '../../../../components/documents/Lines';
import Screen from '../../../../components/frame/Screen';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import useToday from '../../../../hooks/device/useToday';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { selectCountIn } from '../../../../redux/slices/countsSlice';
import { selectSettings } from '../../../../redux/slices/settingsSlice';
import { takeStep } from '../../../../redux/thunks/counts';
import { invoicesOf } from './containerWords';
import CountFooter from './CountFooter';
import CountNotices from './CountNotices';
import FinishSheet from './FinishSheet';
import ReceiveAllButton from './ReceiveAllButton';
import ScanQuestion from './ScanQuestion';
import StartSheet from './StartSheet';
import ToteRow, { COUNTING_COLUMNS } from './ToteRow';
import UnknownItems from './UnknownItems';
import UnknownNoteSheet from './UnknownNoteSheet';
import useToteLines from './useToteLines';
import useToteScanner from './useToteScanner';

const ToteCounter = ({ container, shipped }) => {
  const attempt = useAttempt();
  const today = useToday();
  const missingRole = useMissingRole('receiver');
  const { receivePromptMode: mode } = useSelector(selectSettings);
  const count = useSelector(state => selectCountIn(state, container));
  const view = useToteLines(container, count);

  const prompt = mode === 'item' || missingRole ? null : 'start';
  const [sheet, setSheet] = useState(count ? null : prompt);
  const [notedCode, setNotedCode] = useState(null);
  const close = () => setSheet(null);

  const scanner = useToteScanner({
    container,
    shipped,
    onOwnLabel: () => setSheet(prompt),
    onNote: setNotedCode,
    change: (step, { where = container, productId = null } = {}) => {
      // Scanning an item answers the opening question.
      setSheet(open => (open === 'start' ? null : open));
      view.bringIntoView(productId);
      return attempt(takeStep(where, step, container));
    },
  });

  const change = useLatestCallback(step => {
    scanner.dismiss();
    attempt(takeStep(container, step));
  });

  const counted = totalCounted(count);
  const receiveAll = () => change(before => receiveWhole(before, container));
  const askToReceiveAll = () => {
    if (counted > 0) {
      setSheet('receiveAll');
    } else {
      close();
      receiveAll();
    }
  };

  const renderLine = useCallback(
    ({ product, expectedQty }) => (
      <ToteRow
        container={container}
        product={product}
        expectedQty={expectedQty}
        today={today}
        isReadOnly={Boolean(missingRole)}
        onChange={change}
      />
    ),
    [container, today, missingRole, change],
  );

  const unknownItems = (
    <UnknownItems
      items={count?.unknownItems ?? []}
      onNote={setNotedCode}
      onChange={change}
    />
  );

  // A scan's question comes before any other sheet.
  const shown = scanner.question ? 'question' : sheet;

  return (
    <Screen
      title={container.barcode}
      subtitle={invoicesOf(container)}
      hasCart={false}
      scanner={scanner}
      footer={
        <CountFooter
          container={container}
          counted={counted}
          disabled={Boolean(missingRole)}
          onUndone={() =>
            scanner.report({ title: 'The last count was undone' })
          }
          onFinish={() => setSheet('finish')}
        />
      }
    >
      <Lines
        view={view}
        bar={{
          action: !missingRole && (
            <ReceiveAllButton onPress={askToReceiveAll} />
          ),
        }}
        columns={COUNTING_COLUMNS}
        header={
          <>
            <CountNotices container={container} missingRole={missingRole} />
            {unknownItems}
          </>
        }
        renderLine={renderLine}
      />
      {shown === 'question' && (
        <ScanQuestion
          question={scanner.question}
          answer={scanner.answer}
          container={container}
        />
      )}
      {shown === 'start' && (
        <StartSheet
          container={container}
          mode={mode}
          onReceiveAll={askToReceiveAll}
          onClose={close}
        />
      )}
      {shown === 'finish' && (
        <FinishSheet container={container} count={count} onClose={close}>
          {unknownItems}
        </FinishSheet>
      )}
      {shown === 'receiveAll' && (
        <ConfirmSheet
          title="Replace your counts?"
          message="Every expected line will be set to its invoiced quantity. Unexpected items stay as you counted them."
          confirmLabel="Receive everything"
          onConfirm={receiveAll}
          onClose={close}
        />
      )}
      {notedCode !== null && (
        <UnknownNoteSheet
          code={notedCode}
          count={count}
          onChange={change}
          onClose={() => setNotedCode(null)}
        />
      )}
    </Screen>
  );
};

export default ToteCounter;
