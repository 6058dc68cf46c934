import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import findKey from 'lodash/findKey';
import keyBy from 'lodash/keyBy';
import { View } from 'react-native';
import Segments from '../../../../components/controls/Segments';
import DateField from '../../../../components/fields/DateField';
import useToday from '../../../../hooks/device/useToday';
import { layout } from '../../../../styles/layout';

const monthOf = day => ({
  from: format(day, 'yyyy-MM-01'),
  to: format(endOfMonth(day), 'yyyy-MM-dd'),
});

const periodsAround = today => ({
  All: { from: null, to: null },
  'This month': monthOf(parseISO(today)),
  'Last month': monthOf(subMonths(parseISO(today), 1)),
});

/** Any two dates, or a month at a tap. */
const PeriodChooser = ({ value, onChange }) => {
  const { from, to } = value;
  const periods = periodsAround(useToday());
  return (
    <>
      <Segments
        isSmall
        options={keyBy(Object.keys(periods))}
        value={findKey(periods, value)}
        onChange={name => onChange(periods[name])}
      />
      <View style={layout.row}>
        <DateField
          label="From"
          value={from}
          onChange={date => onChange({ from: date, to: to < date ? date : to })}
        />
        <DateField
          label="To"
          value={to}
          onChange={date =>
            onChange({ from: from > date ? date : from, to: date })
          }
        />
      </View>
    </>
  );
};

export default PeriodChooser;
