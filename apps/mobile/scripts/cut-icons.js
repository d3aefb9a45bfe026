const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
// The contract lists the icons that an operator may give a badge.
const SOURCES = ['../src', '../../../packages/contract/src'].map((folder) => join(__dirname, folder));

function quotedWords() {
  const files = SOURCES.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
  );
  const code = files.filter((file) => file.endsWith('.js')).map((file) => readFileSync(file, 'utf8'));
  return code.join('\n').match(/(?<=['"`])[a-z][a-z0-9-]*(?=['"`])/g);
}

/**
 * Writes an icon set to `file`, with its font beside it. It has only the Ionicons whose names stand in quotes
 * in our code, each filled and in outline.
 */
module.exports = async function cutIcons(file) {
  const filled = (name) => name.replace(/-outline$/, '');
  const named = new Set(quotedWords().map(filled));
  const icons = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(([name]) =>
    named.has(filled(name)),
  );
  const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
  const characters = String.fromCodePoint(...icons.map(([, codePoint]) => codePoint));

  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(join(dirname(file), 'Ionicons.ttf'), await subsetFont(font, characters));
  writeFileSync(
    file,
    `import createIconSet from '@expo/vector-icons/createIconSet';
import font from './Ionicons.ttf';

export default createIconSet(${JSON.stringify(Object.fromEntries(icons))}, 'ionicons', font);
`,
  );
};
