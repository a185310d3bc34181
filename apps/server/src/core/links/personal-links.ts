/** The link to each party's own page, by party id. The RSVP makes them, and an export can carry them. */
export type PersonalLinks = (origin: string, eventId: string) => Promise<Map<string, string>>;
