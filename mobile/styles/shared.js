import { StyleSheet } from 'react-native';
import { color, fontSize, radius, shadow, size, space } from './tokens';

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  page: { flex: 1, backgroundColor: color.page },
  column: { width: '100%', maxWidth: size.readable, alignSelf: 'center', padding: space.md, gap: space.md },
  stack: { gap: space.sm },
  tightStack: { gap: space.hair },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  card: {
    backgroundColor: color.card,
    borderRadius: radius.card,
    padding: space.card,
    boxShadow: shadow.card,
  },
  input: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.control,
    backgroundColor: color.card,
    color: color.ink,
    fontSize: fontSize.body,
  },
  invalid: { borderColor: color.red },
});
