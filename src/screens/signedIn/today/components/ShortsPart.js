import { countOf } from '@amberline/rules/words';
import useShorts from '../../../../hooks/data/useShorts';
import usePane from '../../../../hooks/screen/usePane';
import { stateOfShort } from '../../orders/components/ShortLine';
import Part from './Part';
import Tile from './Tile';

const ShortsPart = ({ tileCount }) => {
  const pane = usePane();
  const shorts = useShorts()?.filter(short => !short.draftName) ?? [];
  const offerCount = shorts.filter(short => short.offer).length;
  const open = () => pane.open('Shorts');

  return (
    shorts.length > 0 && (
      <Part
        icon="package-variant-remove"
        tone="warning"
        title={`${countOf(shorts.length, 'line')} short`}
        detail={`${offerCount || 'None'} can be ordered now`}
        onPress={open}
      >
        {shorts.slice(0, tileCount).map(short => (
          <Tile
            key={short.id}
            name={short.product.name}
            badges={[stateOfShort(short)]}
            onPress={open}
          />
        ))}
      </Part>
    )
  );
};

export default ShortsPart;
