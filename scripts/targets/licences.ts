import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../lib/tools';

export const LICENCES = 'licences.txt';

const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;
const README_SECTION = /^#+ Licen[cs]es?\s*$([^]*?)(?=^#+ |$(?![^]))/im;
// Up to the last package in a path. Next keeps further packages, with their licences, in `compiled`.
const PACKAGE_FOLDER = /^(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;
const COMPILED_FOLDER = /^(.*node_modules\/next\/dist\/compiled\/(?:@[^/]+\/)?[^/]+)\//;

/** A package's licence files, and its README's word on licences, which covers what it embeds. */
async function licenceTexts(folder: string): Promise<string[]> {
  const read = (name: string): Promise<string> => readFile(join(ROOT, folder, name), 'utf8');
  const entries = await readdir(join(ROOT, folder), { withFileTypes: true });
  const names = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  const texts = await Promise.all(names.filter((name) => LICENCE_FILE.test(name)).map(read));
  const readme = names.find((name) => /^readme\.md$/i.test(name));
  const section = readme && README_SECTION.exec(await read(readme))?.[1];
  return [...texts, section ?? ''].map((text) => text.trim()).filter(Boolean);
}

async function notice(folder: string): Promise<string> {
  const { name, version, license } = JSON.parse(
    await readFile(join(ROOT, folder, 'package.json'), 'utf8'),
  );
  const terms = typeof license === 'string' ? ` (${license})` : '';
  return [`==== ${name}@${version}${terms}`, ...(await licenceTexts(folder))].join('\n\n');
}

async function compiledNotice(folder: string): Promise<string> {
  const texts = await licenceTexts(folder);
  const heading = `---- ${folder.split('/compiled/')[1]}, as compiled into next`;
  return texts.length > 0 ? [heading, ...texts].join('\n\n') : '';
}

/** Writes the licences of the packages that `sources`, paths from the project's root, belong to. */
export async function writeLicences(file: string, sources: string[]): Promise<void> {
  const folders = (pattern: RegExp): string[] => {
    const found = sources.flatMap((source) => pattern.exec(source)?.[1] ?? []);
    return [...new Set(found)].sort();
  };
  const notices = [];
  for (const folder of folders(PACKAGE_FOLDER)) notices.push(await notice(folder));
  for (const folder of folders(COMPILED_FOLDER)) notices.push(await compiledNotice(folder));
  const title = 'This part of QR Attendance contains the following libraries.';
  await writeFile(file, `${[title, ...notices].filter(Boolean).join('\n\n\n')}\n`);
}
