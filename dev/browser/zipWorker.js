// A phone zips on another thread, so the preview does too.
import { expose } from 'comlink';
import { createFiles } from '../standIns/files.js';
import { createZip } from '../standIns/zip.js';
import { phoneStore } from './stores.js';

expose(createZip(createFiles(phoneStore)));
