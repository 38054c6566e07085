import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import iconCodePoints from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json' with { type: 'json' };
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

/** Latin scripts, punctuation, currency signs and arrows. Other text uses a system font. */
const TEXT_RANGES = [
  [0x20, 0x24f],
  [0x2000, 0x22ff],
] as const;

function listTextCharacters(): string {
  return TEXT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) =>
      String.fromCodePoint(first + index),
    ),
  ).join('');
}

/** An icon is kept if its name occurs in quotes in a source file. */
function listUsedIcons(sourceDirectory: string): [string, number][] {
  const source = readdirSync(sourceDirectory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => /\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .join('\n');
  const quotedWords = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.entries(iconCodePoints).filter(([name]) =>
    quotedWords.has(name),
  );
}

function listIconCharacters(sourceDirectory: string): string {
  return listUsedIcons(sourceDirectory)
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}

/** Removes unused glyphs from the fonts and the icon name map, to keep the first load small. */
export function subsetFonts(sourceDirectory: string): Plugin {
  return {
    name: 'subset-fonts',
    enforce: 'pre',
    apply: 'build',
    async load(id) {
      if (id.endsWith('FontAwesome6_solid.json')) {
        return JSON.stringify(
          Object.fromEntries(listUsedIcons(sourceDirectory)),
        );
      }
      if (!id.endsWith('.ttf')) {
        return null;
      }
      const characters = id.includes('FontAwesome')
        ? listIconCharacters(sourceDirectory)
        : listTextCharacters();
      const referenceId = this.emitFile({
        type: 'asset',
        name: `${path.basename(id, '.ttf')}.woff2`,
        source: await subsetFont(readFileSync(id), characters, {
          targetFormat: 'woff2',
        }),
      });
      return `export default import.meta.ROLLUP_FILE_URL_${referenceId};`;
    },
  };
}
