// Preloaded into the server: while the file named by FULL_DISK exists, writes to the folder that it names fail.
import fs from 'node:fs';

const paths = new Map();
const { openSync, writeSync } = fs;
fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};
fs.writeSync = (descriptor, ...rest) => {
  const full = fs.existsSync(process.env.FULL_DISK) && fs.readFileSync(process.env.FULL_DISK, 'utf8');
  if (full && paths.get(descriptor)?.includes(full)) throw Object.assign(new Error('no space'), { code: 'ENOSPC' });
  return writeSync(descriptor, ...rest);
};
