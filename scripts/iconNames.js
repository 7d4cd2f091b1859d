import { readdirSync, readFileSync } from 'node:fs';

const read = (path) => readFileSync(path, 'utf8');

/** The code point of each Material Design icon whose name is written, in quotes, anywhere in src/. */
export function namedIcons() {
  const quoted = new Set(
    readdirSync('src', { recursive: true })
      .filter((path) => path.endsWith('.js'))
      .flatMap((path) => read(`src/${path}`).match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []),
  );
  const all = read('node_modules/@mdi/font/scss/_variables.scss').matchAll(/"(.+)": (F\w+)/g);
  return Object.fromEntries(
    [...all]
      .filter(([, name]) => quoted.has(name))
      .map(([, name, code]) => [name, parseInt(code, 16)]),
  );
}
