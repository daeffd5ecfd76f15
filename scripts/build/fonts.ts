import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { APP_DIR, ROOT } from '../lib/paths';
import { sourceFiles } from './sources';

/** app/metro.config.js puts the files found here in place of the packages' own in the web build. */
const SUBSET_DIR = join(APP_DIR, 'generated');
const ICONS_DIR = join(ROOT, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const TEXT_DIR = join(ROOT, 'node_modules/@expo-google-fonts/plus-jakarta-sans');
const WEIGHTS = ['500Medium', '700Bold', '800ExtraBold'];

const LATIN_RANGES = [
  [0x20, 0x24f], // Basic Latin to Latin Extended-B, which has the Romanian letters
  [0x2b0, 0x36f], // modifier letters and combining accents
  [0x1e9e, 0x1e9e], // capital sharp s
  [0x2000, 0x22ff], // punctuation, currencies, arrows and mathematical signs
] as const;

type GlyphMap = Record<string, number>;

/** The glyphs whose names stand in quotes in the source. A name put together at run time is not found. */
export function glyphsMentioned(glyphs: GlyphMap, source: string): GlyphMap {
  const quoted = new Set(source.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

async function writeSubset(folder: string, name: string, codePoints: number[]): Promise<void> {
  const font = await readFile(join(folder, `${name}.ttf`));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), { targetFormat: 'woff2' });
  await writeFile(join(SUBSET_DIR, `${name}.woff2`), subset);
}

export async function subsetFonts(): Promise<void> {
  await rm(SUBSET_DIR, { recursive: true, force: true });
  await mkdir(SUBSET_DIR);

  const sources = await Promise.all(
    sourceFiles(['app/**/*.{ts,tsx}']).map((file) => readFile(join(ROOT, file), 'utf8')),
  );
  const allGlyphs: GlyphMap = JSON.parse(await readFile(join(ICONS_DIR, 'glyphmaps/Ionicons.json'), 'utf8'));
  const glyphs = glyphsMentioned(allGlyphs, sources.join('\n'));
  await writeFile(join(SUBSET_DIR, 'Ionicons.json'), JSON.stringify(glyphs));
  await writeSubset(join(ICONS_DIR, 'Fonts'), 'Ionicons', Object.values(glyphs));

  const latin = LATIN_RANGES.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, i) => first + i));
  for (const weight of WEIGHTS) await writeSubset(join(TEXT_DIR, weight), `PlusJakartaSans_${weight}`, latin);
}
