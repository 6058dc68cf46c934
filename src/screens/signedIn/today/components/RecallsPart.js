import { countOf } from '@amberline/rules/words';
import isEmpty from 'lodash/isEmpty';
import sortBy from 'lodash/sortBy';
import useRecallsToCheck from '../../../../hooks/data/useRecallsToCheck';
import usePane from '../../../../hooks/screen/usePane';
import useRecalledProducts from '../../news/components/useRecalledProducts';
import Part from './Part';
import Tile from './Tile';

const RecallTile = ({ recall }) => {
  const pane = usePane();
  const { bought } = useRecalledProducts(recall);
  const label = isEmpty(recall.receivedLots)
    ? recall.classification
    : 'Lot received';
  return (
    <Tile
      name={bought[0]?.name ?? recall.title}
      badges={[label && { tone: 'danger', label }]}
      onPress={() => pane.open('Article', { id: recall.id })}
    />
  );
};

const RecallsPart = ({ tileCount }) => {
  const pane = usePane();
  const recalls = useRecallsToCheck();
  const receivedCount = recalls.filter(
    recall => !isEmpty(recall.receivedLots),
  ).length;

  return (
    recalls.length > 0 && (
      <Part
        icon="alert-octagon-outline"
        tone="danger"
        title={`${countOf(recalls.length, 'recall')} to check`}
        detail={
          receivedCount > 0 && `${receivedCount} with a lot that you received`
        }
        onPress={() => pane.open('RecallsToCheck')}
      >
        {sortBy(recalls, 'expiredBeforePurchase')
          .slice(0, tileCount)
          .map(recall => (
            <RecallTile key={recall.id} recall={recall} />
          ))}
      </Part>
    )
  );
};

export default RecallsPart;
