import { dollars, toCents } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Heading from '../../../../components/display/Heading';
import Notice from '../../../../components/feedback/Notice';
import { layout } from '../../../../styles/layout';
import { statusLabel } from '../../../../utils/text';
import DraftLine from './DraftLine';
import { mostPressingFirst } from './draftSorts';

const LINES_AT_A_TIME = 20;

const SENTENCES = {
  price: ({ was, now }) =>
    `The price went from ${dollars(was.unitPrice)} to ${dollars(now.unitPrice)}.`,
  status: ({ was, now }) =>
    `Stock went from ${statusLabel(was.status)} to ${statusLabel(now.status)}.`,
  short: ({ now }) =>
    `You ordered ${now.qty}, and the wholesaler has ${Math.max(now.qtyAvailable, 0)}.`,
  qty: ({ was, now }) =>
    `The quantity was changed from ${was.qty} to ${now.qty}.`,
  added: ({ now }) =>
    `This line was just added: ${now.qty} at ${dollars(now.unitPrice)}.`,
  removed: () => 'This line was just removed.',
};

const describeChange = change =>
  change.reasons
    .map(reason => SENTENCES[reason]?.(change) ?? `${statusLabel(reason)}.`)
    .join(' ');

const HARMLESS = {
  price: ({ was, now }) => toCents(now.unitPrice) < toCents(was.unitPrice),
  status: ({ now }) => now.qtyAvailable >= now.qty,
};

/** Whether the line has only become cheaper, or its stock has moved and still covers it. */
const isHarmless = change =>
  change.reasons.every(reason => HARMLESS[reason]?.(change));

/** The `changes` that submit found, and then the other `lines` that are to check, each with its fixes. */
const SubmitReview = ({ lines, changes = [], today, actions, isLocked }) => {
  const [count, setCount] = useState(LINES_AT_A_TIME);
  const linesById = keyBy(lines, 'productId');
  const [harmless, pressing] = partition(changes, isHarmless);
  const pressingById = keyBy(pressing, 'productId');
  const toCheck = mostPressingFirst(
    lines.filter(line => line.isToCheck && !pressingById[line.productId]),
  );

  const renderLine = (line, change) => (
    <DraftLine
      key={line.productId}
      line={line}
      change={change}
      today={today}
      actions={actions}
      offersFixes
      isInSheet
    />
  );
  const renderNotice = (change, tone) => (
    <Notice
      key={change.productId}
      tone={tone}
      title={change.product.name}
      detail={describeChange(change)}
    />
  );

  return (
    <View style={[layout.stack, isLocked && styles.locked]}>
      {pressing.map(change =>
        linesById[change.productId]
          ? renderLine(linesById[change.productId], describeChange(change))
          : renderNotice(change, 'warning'),
      )}
      {harmless.map(change => renderNotice(change, 'neutral'))}
      {toCheck.length > 0 && (
        <>
          <Heading>{`${countOf(toCheck.length, 'line')} to check`}</Heading>
          <View>{toCheck.slice(0, count).map(line => renderLine(line))}</View>
        </>
      )}
      {toCheck.length > count && (
        <Button
          kind="quiet"
          label="Show more"
          onPress={() => setCount(count + LINES_AT_A_TIME)}
        />
      )}
    </View>
  );
};

export default SubmitReview;

const styles = StyleSheet.create({
  locked: { ...layout.disabled, pointerEvents: 'none' },
});
