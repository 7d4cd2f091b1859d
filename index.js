import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App.js';
import { basics } from './src/device/basics.js';
import { camera } from './src/device/camera.js';
import { closeDatePicker, pickDate } from './src/device/datePicker.js';
import { driveFolder } from './src/device/driveFolder.js';
import { files } from './src/device/files.js';
import { lock } from './src/device/lock.js';
import { printer } from './src/device/printer.js';
import { sharing } from './src/device/sharing.js';
import { sqlite } from './src/device/sqlite.js';
import { zip } from './src/device/zip.js';
import { createFolderDrive } from './src/services/backup/folderDrive.js';

const cloudDrive = createFolderDrive({ folder: driveFolder, files, storage: basics.storage });
const device = {
  ...basics,
  sqlite,
  files,
  zip,
  camera,
  printer,
  sharing,
  lock,
  pickDate,
  closeDatePicker,
  cloudDrive,
};

preventAutoHideAsync();
registerRootComponent(() => <App device={device} />);
