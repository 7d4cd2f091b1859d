import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHideSplash } from '../contexts/splash.js';
import { makeStyles } from '../theme/makeStyles.js';
import { size, space } from '../theme/tokens.js';
import { IconButton } from './Button.js';
import { Fill } from './Layout.js';
import { Text } from './Text.js';

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.field,
    paddingHorizontal: space.xs,
  },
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

/** A header, a body, and a footer that stays above the keyboard. The tab bar has its own inset. */
export function Frame({ header, footer, overTabs, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useHideSplash();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: overTabs ? 0 : bottom }]}>
      <View style={styles.header}>{header}</View>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Fill>{children}</Fill>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Heading({ title, subtitle, onBack }) {
  const styles = useStyles();
  return (
    <>
      {onBack && <IconButton icon="arrow-left" label="Back" tone="text" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.alone]}>
        {Boolean(title) && (
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

/** A screen pushed over the tabs. */
export function Screen({ title, subtitle, actions, ...frame }) {
  const navigation = useNavigation();
  const header = (
    <>
      <Heading
        title={title}
        subtitle={subtitle}
        onBack={navigation.canGoBack() && navigation.goBack}
      />
      {actions}
    </>
  );
  return <Frame header={header} {...frame} />;
}
