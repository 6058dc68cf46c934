import { Fragment, useState } from 'react';
import Button from '../../../../components/controls/Button';
import Option from '../../../../components/controls/Option';
import Card from '../../../../components/display/Card';
import Heading from '../../../../components/display/Heading';

const QUESTIONS = {
  codeColumn: 'Which column has the product code?',
  qtyColumn: 'Which has the quantity to order?',
};

const ColumnChooser = ({ columns, onChoose }) => {
  const [chosen, setChosen] = useState({});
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
                label={heading || `Column ${index + 1}`}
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
