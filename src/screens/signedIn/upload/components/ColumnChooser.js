import { Fragment, useState } from 'react';
import Button from '../../../../components/controls/Button';
import Option from '../../../../components/controls/Option';
import Card from '../../../../components/display/Card';
import Heading from '../../../../components/display/Heading';

const QUESTIONS = {
  codeColumn: 'Which column has the product code?',
  qtyColumn: 'Which has the quantity to order?',
};

export const columnName = ({ index, heading }) =>
  heading || `Column ${index + 1}`;

const ColumnChooser = ({ columns, initial = {}, onChoose }) => {
  const [chosen, setChosen] = useState(initial);
  const isComplete =
    new Set(Object.values(chosen)).size === Object.keys(QUESTIONS).length;
  return (
    <>
      {Object.entries(QUESTIONS).map(([key, question]) => (
        <Fragment key={key}>
          <Heading>{question}</Heading>
          <Card role="radiogroup" aria-label={question}>
            {columns.map(({ index, heading, samples }) => (
              <Option
                key={index}
                label={columnName({ index, heading })}
                detail={samples.join(', ')}
                isChosen={chosen[key] === index}
                onPress={() => setChosen({ ...chosen, [key]: index })}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <Button
        label="Read the file"
        disabled={!isComplete}
        onPress={() => onChoose(chosen)}
      />
    </>
  );
};

export default ColumnChooser;
