// What a Line says of its product. A scan changes only the figures beside it, so it is not drawn again.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import usePane from '../../hooks/screen/usePane';
import { colors } from '../../styles/colors';
import { layout, space, TARGET } from '../../styles/layout';
import { type } from '../../styles/type';
import { deleteAction } from '../controls/SwipeToDelete';
import Touchable from '../controls/Touchable';
import Badge from '../display/Badge';
import NameColumn from '../display/NameColumn';
import Text from '../display/Text';
import LineName from './LineName';
import { memoLine } from './memoLine';

// On a phone a name may be one line high, so its target takes in the details under it.
const OVER_DETAILS = TARGET - type.body.lineHeight;

const Link = ({ about: { opensId, onDelete }, style, children }) => {
  const pane = usePane();
  return opensId ? (
    <Touchable
      onPress={() => pane.open('Product', { id: opensId })}
      style={style}
      {...(onDelete && deleteAction(onDelete))}
    >
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
};

const Title = ({ about: { name, badges } }) => (
  <View style={styles.wrap}>
    <LineName name={name} />
    {badges.map(badge => (
      <Badge key={badge.label} {...badge} />
    ))}
  </View>
);

// A long maker may be cut to keep the rows low, if a tap shows it whole. A name never is.
const PackageAndMaker = ({ about: { detail, opensId } }) => (
  <Text
    variant="detail"
    color={colors.ink}
    numberOfLines={
      useWindowDimensions().fontScale <= 1 && opensId ? 1 : undefined
    }
    style={layout.shrink}
  >
    {detail}
  </Text>
);

export const ProductColumn = memoLine(({ about }) => (
  <Link about={about} style={styles.column}>
    <Title about={about} />
    <View style={styles.oneLine}>
      <PackageAndMaker about={about} />
      {Boolean(about.code) && (
        <Text variant="detail" style={styles.code}>
          {about.code}
        </Text>
      )}
    </View>
  </Link>
));

export const StackedTitle = memoLine(({ about }) => (
  <NameColumn>
    <Link about={about} style={styles.overDetails}>
      <Title about={about} />
    </Link>
  </NameColumn>
));

export const StackedDetails = memoLine(({ about }) => (
  <NameColumn style={styles.details}>
    <PackageAndMaker about={about} />
    <View style={styles.wrap}>
      {Boolean(about.code) && (
        <Text variant="detail">{about.code.replace('NDC ', '')}</Text>
      )}
      {Boolean(about.summary) && <Text variant="detail">{about.summary}</Text>}
    </View>
  </NameColumn>
));

const styles = StyleSheet.create({
  wrap: { ...layout.wrap, rowGap: 0 },
  oneLine: { flexDirection: 'row', gap: space.sm },
  code: { flexShrink: 0 },
  column: { flex: 1, justifyContent: 'center', paddingRight: space.sm },
  overDetails: { paddingBottom: OVER_DETAILS, marginBottom: -OVER_DETAILS },
  details: { pointerEvents: 'none' },
});
