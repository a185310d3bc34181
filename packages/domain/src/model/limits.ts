const MB = 1024 * 1024;

export const limits = {
  peoplePerEvent: 200_000,
  occasionsPerEvent: 20,
  hostsPerEvent: 2000,
  planPieces: 1000,
  pairs: 500,
  companionsPerGuest: 500,
  /** Check-ins, check-outs and undos, at one occasion. */
  entriesPerPerson: 500,
  operationsPerRequest: 500,
  peoplePerEdit: 500,
  requestBytes: MB,
  webhookBytes: 3 * MB,
  uploadBytes: 20 * MB,
  unpackedBytes: 200 * MB,
  uploadRows: 200_000,
  entrances: 50,
  entranceLength: 40,
  nameLength: 120,
  tableLength: 40,
  fieldLabelLength: 40,
  valueLength: 2000,
  notesLength: 5000,
} as const;
