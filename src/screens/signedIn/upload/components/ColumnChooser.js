import { Fragment, useState } from 'react';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Heading from '../../../../components/Heading';
import Option from '../../../../components/Option';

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
