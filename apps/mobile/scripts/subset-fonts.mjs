// Writes the app's fonts to generated/ with only the glyphs in use: 670 kB whole, about 100 kB so.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const TEXT_WEIGHTS = ['400Regular', '600SemiBold', '800ExtraBold'];
// Latin-1, œ and Œ, Malagasy's ñ and ỳ, punctuation and €. The system font draws anything else.
const TEXT_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0xff],
  [0x152, 0x153],
  [0x1ef2, 0x1ef3],
  [0x2009, 0x203a],
  [0x20ac, 0x20ac],
  [0x2212, 0x2212],
];

async function writeSubset(source, name, codePoints) {
  const whole = await readFile(require.resolve(source));
  const subset = await subsetFont(whole, String.fromCodePoint(...codePoints), {
    targetFormat: 'truetype',
    noLayoutClosure: true,
  });
  await writeFile(`generated/${name}.ttf`, subset);
}

/** An icon is in use when its whole name stands in quotes somewhere in the source. */
async function findIconsInUse() {
  const quoted = new Set();
  for (const folder of ['app', 'components', 'lib']) {
    for (const file of await readdir(folder, { recursive: true })) {
      if (!/(?<!\.test)\.tsx?$/.test(file)) continue;
      const source = await readFile(`${folder}/${file}`, 'utf8');
      for (const [word] of source.matchAll(/(?<=['"])[a-z-]+(?=['"])/g)) quoted.add(word);
    }
  }
  const all = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`));
  return Object.fromEntries(all.filter(([name]) => quoted.has(name)));
}

await mkdir('generated', { recursive: true });

const icons = await findIconsInUse();
await writeFile('generated/icon-glyphs.json', JSON.stringify(icons));
await writeSubset(`${IONICONS}/Fonts/Ionicons.ttf`, 'icons', Object.values(icons));

const letters = TEXT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index),
);
for (const weight of TEXT_WEIGHTS) {
  const source = `@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`;
  await writeSubset(source, `text-${weight.slice(0, 3)}`, letters);
}
