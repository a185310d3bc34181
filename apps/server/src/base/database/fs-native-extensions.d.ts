declare module 'fs-native-extensions' {
  /** Takes an exclusive lock that the system releases when the process ends. False if another holds it. */
  export function tryLock(descriptor: number): boolean;
}
