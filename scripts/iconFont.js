// Cuts the Material Design icon font down to the icons that the app names.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { namedIcons } from './iconNames.js';

const glyphs = namedIcons();
const whole = readFileSync('node_modules/@mdi/font/fonts/materialdesignicons-webfont.ttf');
const characters = String.fromCodePoint(...Object.values(glyphs));
writeFileSync('assets/fonts/MaterialDesignIcons.ttf', await subsetFont(whole, characters));
writeFileSync('assets/fonts/glyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
