import { wasAddedAtDoor, type Party, type Person } from '../model/party';
import type { Occasion, Setup } from '../model/setup';
import { endOf } from './occasions';
import { placeOfPerson, withPlace } from './places';

/** Someone who walked in to one occasion was invited to none. */
function isInvitedByDefault(person: Person, { everyone = false }: Occasion): boolean {
  return everyone && !wasAddedAtDoor(person);
}

/** The occasion's place comes to the front, and the main one's waits in `occasions.main`, so nothing is lost. */
export function personAt<P extends Person>(person: P, occasion: Occasion): P {
  const place = person.occasions?.[occasion.id];
  const shown = withPlace(person, place);
  shown.invited = (place?.invited ?? isInvitedByDefault(person, occasion)) ? undefined : false;
  shown.occasions = { ...person.occasions, main: placeOfPerson(person) };
  return shown;
}

function storedPerson<P extends Person>(shown: P, occasion: Occasion): P {
  const newcomersPlace = wasAddedAtDoor(shown) ? { invited: false } : {};
  const { main = newcomersPlace, [occasion.id]: before, ...places } = shown.occasions ?? {};
  const [isInvited, byDefault] = [shown.invited !== false, isInvitedByDefault(shown, occasion)];
  // Only a departure from the default is stored, so that the others follow when the producer changes it.
  const departure = isInvited === byDefault ? undefined : isInvited;
  const place = placeOfPerson({ ...shown, invited: isInvited === before?.invited ? isInvited : departure });
  if (Object.keys(place).length > 0) places[occasion.id] = place;
  return { ...withPlace(shown, main), occasions: Object.keys(places).length > 0 ? places : undefined };
}

/** A party at another occasion, in the shape that it has at the main one. */
export function partyAt(party: Party, occasion: Occasion): Party {
  const shown = personAt(party, occasion);
  shown.companions = party.companions.map((each) => personAt(each, occasion));
  return shown;
}

/** The way back from `partyAt`. */
export function storedParty(shown: Party, occasion: Occasion): Party {
  return { ...storedPerson(shown, occasion), companions: shown.companions.map((each) => storedPerson(each, occasion)) };
}

export function setupAt(setup: Setup, occasion: Occasion): Setup {
  const { id: occasionId, startsAt, venue, tables, plan, billing, headsContracted } = occasion;
  const name = `${setup.name} · ${occasion.name}`;
  return {
    ...setup,
    occasionId,
    name,
    startsAt,
    endsAt: endOf(setup, occasion),
    chargeRule: { ...setup.chargeRule, ...occasion.chargeRule },
    venue,
    tables,
    plan,
    billing,
    headsContracted,
  };
}

/** The way back from `setupAt`, for what can be changed at an occasion. */
export function storedSetup(setup: Setup, { occasionId, tables, plan, billing, headsContracted }: Setup): Setup {
  const occasions = setup.occasions?.map((each) =>
    each.id === occasionId ? { ...each, tables, plan, billing, headsContracted } : each,
  );
  return { ...setup, occasions };
}
