import { receiveWholeTote } from '@amberline/rules/toteCount';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import Button from '../../../../components/controls/Button';
import IconButton from '../../../../components/controls/IconButton';
import Footer from '../../../../components/frame/Footer';
import Screen from '../../../../components/frame/Screen';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { selectCount } from '../../../../redux/slices/countsSlice';
import { selectSettings } from '../../../../redux/slices/settingsSlice';
import { discardCount } from '../../../../redux/thunks/counts';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import FinishSheet from './FinishSheet';
import ScanQuestion from './ScanQuestion';
import StartSheet from './StartSheet';
import ToteRows from './ToteRows';
import useCountSteps from './useCountSteps';
import useToteScanner from './useToteScanner';

const ToteCounter = ({ tote, allTotes, hasCount }) => {
  const dispatch = useDispatch();
  const missingRole = useMissingRole('receiver');
  const { receivePromptMode: mode } = useSelector(selectSettings);
  const counted = useSelector(state =>
    sumBy(
      Object.values(selectCount(state, tote.id)?.lines ?? {}),
      'receivedQty',
    ),
  );
  const prompt = mode === 'item' || missingRole ? null : 'start';
  const [sheet, setSheet] = useState(hasCount ? null : prompt);
  const { change, undo, canUndo } = useCountSteps();

  const changeHere = useLatestCallback(step => {
    scanner.dismiss();
    change(tote, step);
  });

  const scanner = useToteScanner({
    tote,
    allTotes,
    onOwnLabel: () => setSheet(prompt),
    change: (...step) => {
      // Scanning an item answers the opening question.
      setSheet(open => (open === 'start' ? null : open));
      return change(...step);
    },
  });

  const receiveAll = () => changeHere(count => receiveWholeTote(count, tote));

  const askToReceiveAll = useLatestCallback(() => {
    setSheet(counted > 0 ? 'receiveAll' : null);
    if (counted === 0) {
      receiveAll();
    }
  });
  const askToDiscard = useLatestCallback(() => setSheet('discard'));
  const close = () => setSheet(null);

  const sheets = {
    start: (
      <StartSheet
        tote={tote}
        mode={mode}
        onReceiveAll={askToReceiveAll}
        onClose={close}
      />
    ),
    finish: <FinishSheet tote={tote} onClose={close} />,
    receiveAll: (
      <ConfirmSheet
        title="Replace your counts?"
        message="Every expected line will be set to its invoiced quantity. Unexpected items stay as you counted them."
        confirmLabel="Receive everything"
        onConfirm={receiveAll}
        onClose={close}
      />
    ),
    discard: (
      <ConfirmSheet
        title="Discard your count?"
        message="The receipt that is already saved stands, and your count is not kept."
        confirmLabel="Discard for good"
        onConfirm={() => dispatch(discardCount(tote.id))}
        onClose={close}
      />
    ),
  };

  return (
    <Screen title="Tote" scanner={scanner}>
      <ToteRows
        tote={tote}
        onChange={changeHere}
        onReceiveAll={askToReceiveAll}
        onDiscard={askToDiscard}
      />
      <Footer
        caption="Items counted"
        figure={`${counted} of ${sumBy(tote.lines, 'expectedQty')}`}
      >
        <View style={layout.row}>
          <IconButton
            icon="undo"
            label="Undo"
            color={colors.orangeText}
            fill={colors.tint}
            disabled={!canUndo}
            onPress={() => {
              undo();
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
          tote={tote}
        />
      ) : (
        sheets[sheet]
      )}
    </Screen>
  );
};

export default ToteCounter;
