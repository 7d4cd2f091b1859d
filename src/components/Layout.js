import { ScrollView, View } from 'react-native';
import { isTextLarge, makeStyles } from '../theme/makeStyles.js';
import { radius, size, space } from '../theme/tokens.js';
import { Text } from './Text.js';

export const useLayout = makeStyles((colors) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  top: { alignItems: 'flex-start' },
  between: { justifyContent: 'space-between' },
  stack: { gap: space.sm },
  page: { padding: space.md, gap: space.md },
  inset: { paddingHorizontal: space.md },
  card: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tinted: { borderColor: colors.tint, backgroundColor: colors.tint },
}));

/** A `top` row is one of fields, which go under each other when text is large. */
export function Row({ wrap, top, between, style, ...props }) {
  const layout = useLayout();
  return (
    <View
      {...props}
      style={[
        layout.row,
        wrap && layout.wrap,
        top && layout.top,
        top && isTextLarge() && layout.wrap,
        between && layout.between,
        style,
      ]}
    />
  );
}

export const Fill = (props) => <View {...props} style={useLayout().fill} />;

export const Stack = ({ style, ...props }) => (
  <View {...props} style={[useLayout().stack, style]} />
);

/** A screen's scrolling body. */
export const Page = (props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useLayout().page}
    {...props}
  />
);

export function Card({ title, tinted, style, children, ...props }) {
  const layout = useLayout();
  return (
    <View {...props} style={[layout.card, tinted && layout.tinted, style]}>
      {title && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
