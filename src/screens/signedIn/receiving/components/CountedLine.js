import uniqBy from 'lodash/uniqBy';
import { useSelector } from 'react-redux';
import Badge from '../../../../components/display/Badge';
import Text from '../../../../components/display/Text';
import Line from '../../../../components/documents/Line';
import { handlingOf } from '../../../../components/totes/handling';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';
import { describeLot } from '../../../../scanning/packWarnings';
import { dotted, unbroken } from '../../../../utils/text';
import { lineProblems } from './lineProblems';

const ALL_WELL = { tone: 'good', icon: 'check' };

/** A tote's line with its count, lots and problems, and the `controls` that change it. The rest are Line's props. */
const CountedLine = ({ line, today, isFinal, controls, ...props }) => {
  const openRecalls = useSelector(selectOpenRecalls);
  const { product, receivedQty, expectedQty, units } = line;
  const problems = lineProblems(line, { openRecalls, today }, isFinal);
  const lots = uniqBy(units.filter(describeLot), describeLot);

  return (
    <Line
      product={product}
      badges={[...problems, ...handlingOf(product)]}
      summary={dotted(...lots.map(({ lot }) => lot && unbroken(`Lot ${lot}`)))}
      cells={{
        lots: lots.map(({ lot, expiry }) => (
          <Text key={[lot, expiry].join()} variant="detail">
            {[lot, describeLot({ expiry })].filter(Boolean).join('\n')}
          </Text>
        )),
        controls,
        progress: (
          <Badge
            label={`${receivedQty} of ${expectedQty}`}
            {...(receivedQty === expectedQty &&
              problems.length === 0 &&
              ALL_WELL)}
          />
        ),
      }}
      {...props}
    />
  );
};

export default CountedLine;
