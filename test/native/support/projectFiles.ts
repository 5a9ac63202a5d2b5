import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Every helper in this directory takes paths that are absolute or relative to PROJECT_ROOT. */
export function resolvePath(filePath: string) {
  return path.resolve(PROJECT_ROOT, filePath);
}

export function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readBytes(filePath: string) {
  return readFileSync(resolvePath(filePath));
}

export function readJson(filePath: string) {
  return JSON.parse(readText(filePath));
}

export function findMissingFiles(filePaths: string[]) {
  return filePaths.filter(filePath => !existsSync(resolvePath(filePath)));
}

/** Lists the paths below `directory`, prefixed with it, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .map(entry => path.join(directory, entry))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Returns the first capture group of each match of `pattern`, and throws if there is none. */
export function readCaptures(filePath: string, pattern: RegExp) {
  const matches = [...readText(filePath).matchAll(new RegExp(pattern, 'g'))];
  if (matches.length === 0) throw new Error(`${filePath} does not match ${pattern}`);
  return matches.map(match => match[1]);
}
