import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const BACKEND_DIRECTORY = path.join(__dirname, '../..');

export default function buildRelay() {
  execFileSync('npm', ['run', '--silent', 'build'], { cwd: BACKEND_DIRECTORY, stdio: 'inherit' });
}
