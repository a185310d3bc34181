import type { Author } from '../model/roles';
import type { DoorUse, Field } from '../model/setup';

export function doorUseOf(field: Pick<Field, 'private' | 'door'>): DoorUse {
  return field.private ? 'none' : (field.door ?? 'party');
}

/** A guest can see the door's screen, so this holds on a producer's phone too. */
export function isShownAtDoor(field: Field): boolean {
  return doorUseOf(field) === 'row' || doorUseOf(field) === 'party';
}

/** A guest sees only their own values, and only of the fields that they are asked. */
export function isFieldSeenBy(role: Author['role'], field: Field): boolean {
  if (role === 'producer') return true;
  if (role === 'receptionist') return doorUseOf(field) !== 'none';
  return !field.private && !(role === 'client' && field.hiddenFromClient);
}
