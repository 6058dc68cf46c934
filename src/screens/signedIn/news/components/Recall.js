import { countInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Segments from '../../../../components/controls/Segments';
import Text from '../../../../components/display/Text';
import Footer from '../../../../components/frame/Footer';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import { acknowledgeRecall } from '../../../../redux/thunks/recalls';
import { layout } from '../../../../styles/layout';
import ArticleBody from './ArticleBody';
import RecallDetails from './RecallDetails';

const VIEWS = { store: 'Your store', notice: 'Full notice' };

const Recall = ({ recall, onRefresh }) => {
  const dispatch = useDispatch();
  const [view, setView] = useState('store');
  const [isAsking, setIsAsking] = useState(false);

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
          <Button
            kind={recall.acknowledgement ? 'outline' : 'main'}
            label={
              recall.acknowledgement
                ? 'Change the quantity found'
                : 'Acknowledge'
            }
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
          initial={recall.acknowledgement?.qtyFound}
          saveLabel="Save"
          onSave={acknowledge}
          onClose={() => setIsAsking(false)}
        >
          <Text>
            Check your shelves, and set aside what you find. Enter 0 if you have
            none.
          </Text>
        </NumberSheet>
      )}
    </>
  );
};

export default Recall;
