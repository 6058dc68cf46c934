import {
  countedLine,
  receiveWhole,
  totalCounted,
} from '@amberline/rules/toteCount';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { toteQuery } from '../../../../api/receiving';
import Button from '../../../../components/controls/Button';
import IconButton from '../../../../components/controls/IconButton';
import Lines from '../../../../components/documents/Lines';
import LinesBar from '../../../../components/documents/LinesBar';
import Notice from '../../../../components/feedback/Notice';
import Footer from '../../../../components/frame/Footer';
import Screen from '../../../../components/frame/Screen';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import useToday from '../../../../hooks/device/useToday';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { selectCountIn } from '../../../../redux/slices/countsSlice';
import { selectLastStep } from '../../../../redux/slices/countStepsSlice';
import { selectSettings } from '../../../../redux/slices/settingsSlice';
import { takeStep, undoStep } from '../../../../redux/thunks/counts';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import ClosedNotice from './ClosedNotice';
import FinishSheet from './FinishSheet';
import { invoicesOf } from './invoicesOf';
import OthersCounting from './OthersCounting';
import ReceiveAllButton from './ReceiveAllButton';
import ScanQuestion from './ScanQuestion';
import StartSheet from './StartSheet';
import ToteRow, { COUNTING_COLUMNS } from './ToteRow';
import UnknownItems from './UnknownItems';
import UnknownNoteSheet from './UnknownNoteSheet';
import useToteLines from './useToteLines';
import useToteScanner from './useToteScanner';

const ToteCounter = ({ container, shipped }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const today = useToday();
  const missingRole = useMissingRole('receiver');
  const { receivePromptMode: mode } = useSelector(selectSettings);
  const count = useSelector(state => selectCountIn(state, container));
  const canUndo = useSelector(state =>
    Boolean(selectLastStep(state, container)),
  );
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
    setSheet(counted > 0 ? 'receiveAll' : null);
    if (counted === 0) {
      receiveAll();
    }
  };

  const unknownItems = (
    <UnknownItems
      items={count?.unknownItems ?? []}
      onNote={setNotedCode}
      onChange={change}
    />
  );

  const sheets = {
    start: (
      <StartSheet
        container={container}
        mode={mode}
        onReceiveAll={askToReceiveAll}
        onClose={close}
      />
    ),
    finish: (
      <FinishSheet container={container} count={count} onClose={close}>
        {unknownItems}
      </FinishSheet>
    ),
    receiveAll: (
      <ConfirmSheet
        title="Replace your counts?"
        message="Every expected line will be set to its invoiced quantity. Unexpected items stay as you counted them."
        confirmLabel="Receive everything"
        onConfirm={receiveAll}
        onClose={close}
      />
    ),
  };

  return (
    <Screen
      title={container.barcode}
      subtitle={invoicesOf(container)}
      hasCart={false}
      scanner={scanner}
    >
      <LinesBar
        view={view}
        action={!missingRole && <ReceiveAllButton onPress={askToReceiveAll} />}
      />
      <Lines
        view={view}
        columns={COUNTING_COLUMNS}
        header={
          <>
            {missingRole && <Notice title={missingRole} />}
            <ClosedNotice container={container} />
            <OthersCounting container={container} />
            {container.totes.map(({ id }) => (
              <SetAsideNotice key={id} query={toteQuery(id)} />
            ))}
            {unknownItems}
          </>
        }
        renderLine={({ product, expectedQty }) => (
          <ToteRow
            product={product}
            expectedQty={expectedQty}
            counted={countedLine(count, product.id)}
            today={today}
            onChange={change}
          />
        )}
      />
      <Footer
        caption="Items counted"
        figure={`${counted} of ${sumBy(container.lines, 'expectedQty')}`}
      >
        <View style={layout.row}>
          <IconButton
            icon="undo"
            label="Undo"
            color={colors.orangeText}
            fill={colors.tint}
            disabled={!canUndo}
            onPress={() => {
              dispatch(undoStep(container));
              scanner.report({ title: 'The last count was undone' });
            }}
          />
          <Button
            label="Finish"
            icon="check"
            disabled={Boolean(missingRole)}
            onPress={() => setSheet('finish')}
          />
        </View>
      </Footer>
      {scanner.question ? (
        <ScanQuestion
          question={scanner.question}
          answer={scanner.answer}
          container={container}
        />
      ) : (
        sheets[sheet]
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
