import { countInput } from '@amberline/rules/inputs';
import { standingAnswers } from '@amberline/rules/recalls';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { answersTo } from '../../../../api/articles';
import Button from '../../../../components/controls/Button';
import Segments from '../../../../components/controls/Segments';
import Text from '../../../../components/display/Text';
import Footer from '../../../../components/frame/Footer';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import { selectUser } from '../../../../redux/slices/accountSlice';
import { acknowledgeRecall } from '../../../../redux/thunks/recalls';
import { layout } from '../../../../styles/layout';
import ArticleBody from './ArticleBody';
import RecallDetails from './RecallDetails';

const VIEWS = { store: 'Your store', notice: 'Full notice' };

const Recall = ({ recall, onRefresh }) => {
  const dispatch = useDispatch();
  const [view, setView] = useState('store');
  const [isAsking, setIsAsking] = useState(false);

  const user = useSelector(selectUser);
  const own = standingAnswers(answersTo(recall)).find(
    answer => answer.userId === user.id,
  );

  const acknowledge = qtyFound => {
    setIsAsking(false);
    dispatch(acknowledgeRecall(recall, qtyFound));
  };

  return (
    <>
      <Segments options={VIEWS} value={view} onChange={setView} />
      {view === 'store' ? (
        <RecallDetails
          recall={recall}
          onRefresh={onRefresh}
          onReadNotice={() => setView('notice')}
        />
      ) : (
        <ArticleBody article={recall} />
      )}
      {!recall.isTerminated && (
        <Footer>
          {!recall.acknowledgement && (
            <Button
              kind="outline"
              label="None found"
              onPress={() => acknowledge(0)}
              style={layout.fill}
            />
          )}
          <Button
            kind={recall.acknowledgement ? 'outline' : 'main'}
            label={own ? 'Change my count' : 'Enter a count'}
            onPress={() => setIsAsking(true)}
            style={layout.fill}
          />
        </Footer>
      )}
      {isAsking && (
        <NumberSheet
          title="Acknowledge this recall"
          label="Packages found"
          input={countInput}
          initial={own?.qtyFound}
          saveLabel="Save"
          onSave={acknowledge}
          onClose={() => setIsAsking(false)}
        >
          <Text>Check your shelves, and set aside what you find.</Text>
        </NumberSheet>
      )}
    </>
  );
};

export default Recall;
