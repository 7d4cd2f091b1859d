import { registerRootComponent } from 'expo';
import { useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';
import { App } from '../App.js';
import { device } from './browser/device.js';
import { Panel } from './browser/Panel.js';
import { prepare } from './browser/prepare.js';

// A phone detaches a hidden screen and keeps its layout. This is the same for a browser.
document.head.appendChild(document.createElement('style')).textContent = `
  div[style*='z-index: -1'], div[style*='visibility: hidden'] { content-visibility: hidden }`;

const usePreparation = create(() => ({ ready: false, message: '' }));
const say = (message) => usePreparation.setState({ message });

prepare(device, say).then(
  () => usePreparation.setState({ ready: true }),
  (error) => say(error.message),
);

function Preview() {
  const { ready, message } = usePreparation();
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
        {ready ? (
          <App device={device} />
        ) : (
          <p style={{ margin: 'auto', padding: 24, font: '16px system-ui' }}>{message}</p>
        )}
      </View>
      {wide && <Panel />}
    </View>
  );
}

registerRootComponent(Preview);
