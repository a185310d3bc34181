/** The format's own escape for what XML cannot hold, and for text that looks like that escape. */
export function escapeForXlsx(text: string): string {
  // write-excel-file looks strings up in a plain object, where "constructor" is already taken.
  if (text in Object.prototype) return escapeCharacter(text.charAt(0)) + text.slice(1);
  return text.replace(
    // oxlint-disable-next-line no-control-regex -- control characters are what it escapes
    /_(?=x[\da-f]{4})|[\0-\x08\x0B-\x1F\x7F-\x9F\uFFFD\p{Noncharacter_Code_Point}]/giu,
    escapeCharacter,
  );
}

function escapeCharacter(character: string): string {
  return character.replace(/./gs, (unit) => `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`);
}
