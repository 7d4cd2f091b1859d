import { registerRootComponent } from 'expo';
import { App } from '../App.js';
import { device } from './browser/device.js';
import { prepare } from './browser/prepare.js';
import { Preview, say } from './browser/Preview.js';

function Entry() {
  return (
    <Preview>
      <App device={device} />
    </Preview>
  );
}

prepare(device, say).then(
  () => registerRootComponent(Entry),
  (error) => say(error.message),
);
