import { useNavigation, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BehindContext, RestingContext } from '../contexts/shown.js';
import { useHideSplash } from '../contexts/splash.js';
import { makeStyles } from '../theme/makeStyles.js';
import { size, space } from '../theme/tokens.js';
import { IconButton } from './Button.js';
import { FieldOrder } from './form/FieldOrder.js';
import { LongName } from './LongName.js';
import { BarText, Text } from './Text.js';

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The bar grows with large text.
  header: { height: 'auto', minHeight: size.field },
  body: { flex: 1 },
  card: { backgroundColor: colors.card },
  outdated: { opacity: 0, pointerEvents: 'none' },
  titles: { flex: 1, paddingTop: space.xs, paddingHorizontal: space.xs },
  alone: { paddingLeft: space.md - space.xs },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.line,
  },
}));

const TapCatcher = () =>
  use(RestingContext) && (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );

/** Figures from before a save keep their place, but are neither seen nor touched. */
function Body({ children }) {
  const styles = useStyles();
  const isBehind = use(BehindContext);
  return (
    <View
      collapsable={false}
      aria-hidden={isBehind}
      style={[styles.body, isBehind && styles.outdated]}
    >
      <FieldOrder>{children}</FieldOrder>
      <TapCatcher />
    </View>
  );
}

/** A header, a body and a footer. The tab bar has its own inset. Fields outside a card need `onCard`. */
export function Frame({ header, footer, overTabs, onCard, children }) {
  const styles = useStyles();
  useHideSplash();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: overTabs ? 0 : bottom }]}>
      <Appbar.Header mode="small" style={styles.header}>
        <BarText>{header}</BarText>
      </Appbar.Header>
      <Body>
        <View style={[styles.body, onCard && styles.card]}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Body>
    </View>
  );
}

export function Heading({ title, subtitle, onBack }) {
  const styles = useStyles();
  return (
    <>
      {onBack && <IconButton icon="arrow-left" tone="text" label="Back" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.alone]}>
        {Boolean(title) && (
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && <LongName variant="caption" name={subtitle} />}
      </View>
    </>
  );
}

/** A screen pushed over the tabs. */
export function Screen({ title, subtitle, actions, ...frame }) {
  const navigation = useNavigation();
  // `canGoBack` is also true for the first screen while a form lies over it.
  const isFirst = useRoute().key === navigation.getState().routes[0].key;
  const header = (
    <>
      <Heading title={title} subtitle={subtitle} onBack={!isFirst && navigation.goBack} />
      {actions}
    </>
  );
  return <Frame header={header} {...frame} />;
}
