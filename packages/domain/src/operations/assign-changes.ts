/** Null clears a key, and undefined leaves it as it is. */
export function assignChanges(target: object, changes: object): void {
  for (const [key, value] of Object.entries(changes)) {
    if (value === null) Reflect.deleteProperty(target, key);
    else if (value !== undefined) Reflect.set(target, key, value);
  }
}
