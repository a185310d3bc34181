// Preloaded into the server: while the file named by FULL_DISK exists, writes to the folder that it names fail,
// except in the room that the server has made by shortening a file.
import fs from 'node:fs';

const paths = new Map();
const { openSync, truncateSync, writeSync } = fs;
let room = 0;
fs.truncateSync = (path, size) => {
  if (fs.existsSync(process.env.FULL_DISK)) room += fs.statSync(path).size - size;
  truncateSync(path, size);
};
fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};
fs.writeSync = (descriptor, ...rest) => {
  const full = fs.existsSync(process.env.FULL_DISK) && fs.readFileSync(process.env.FULL_DISK, 'utf8');
  if (!full || !paths.get(descriptor)?.includes(full)) return writeSync(descriptor, ...rest);
  if (room <= 0) throw Object.assign(new Error('no space'), { code: 'ENOSPC' });
  const written = writeSync(descriptor, ...rest);
  room -= written;
  return written;
};
