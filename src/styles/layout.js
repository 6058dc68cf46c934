import { StyleSheet } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { badge: 6, control: 8, card: 12, sheet: 20, panel: 30 };

export const TARGET = 44;
export const FIELD_HEIGHT = 56;
export const TWO_PANE_WIDTH = 768;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rowTop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.md,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  stack: { gap: space.md },
  page: { flexGrow: 1, padding: space.lg, gap: space.md },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
