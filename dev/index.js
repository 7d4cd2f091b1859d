import { registerRootComponent } from 'expo';
import { App } from '../App.js';
import { device } from './browser/device.js';
import { prepare, say } from './browser/prepare.js';
import { Preview } from './browser/Preview.js';

function Entry() {
  return (
    <Preview>
      <App device={device} />
    </Preview>
  );
}

// Nothing may load React Native before this resolves. It throws and catches as it loads, and with
// a debugger attached, a trace through the bundle's top level makes V8 parse all of it again.
prepare(device).then(
  () => registerRootComponent(Entry),
  (error) => say(error.message),
);
