import { screenFor } from '../account/addresses';

export function redirectSystemPath({ path }: { path: string }): string {
  return screenFor(path);
}
