import { useWindowDimensions, View } from 'react-native';
import { behaviourOf } from './behaviour.js';
import { enlargeText } from './largeText.js';
import { Panel } from './Panel.js';

if (behaviourOf('text') === 'large') enlargeText(2);

// A phone detaches a hidden screen and keeps its layout. This is the same for a browser.
const DETACHED_SCREENS = `
  div[style*='z-index: -1'], div[style*='visibility: hidden'] { content-visibility: hidden }
  div[style*='display: none']:has(> [style*='visibility: hidden']) { display: flex !important }`;

/** The page around the app: the app alone in a narrow window, and with the panel in a wide one. */
export function Preview({ children }) {
  const wide = useWindowDimensions().width >= 720;
  return (
    <View
      style={{
        flex: 1,
        flexDirection: 'row',
        justifyContent: 'center',
        backgroundColor: '#DDE3EA',
      }}
    >
      <View style={[{ overflow: 'hidden' }, wide ? { width: 390, maxHeight: 844 } : { flex: 1 }]}>
        {children}
      </View>
      {wide && <Panel />}
      <style>{DETACHED_SCREENS}</style>
    </View>
  );
}
