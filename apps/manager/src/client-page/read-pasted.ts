import { failedWith, type Client } from '@guestlist/client';
import { readPastedText, type Reading, type WordedWarning } from '@guestlist/domain';

const READING_TIMEOUT_MS = 30_000;

type Pasted = Pick<Reading, 'parties' | 'fields'> & { warnings: WordedWarning[] };

/** The server understands headings and columns. With no connection, each line is read here as one party. */
export async function readPasted(client: Client, eventId: string, text: string, country: string): Promise<Pasted> {
  try {
    return await client.call(readPastedText, { params: { eventId }, body: { text }, timeoutMs: READING_TIMEOUT_MS });
  } catch (error) {
    const reader = failedWith(error, 0) && (await import('./phone-reader').catch(() => undefined));
    if (!reader) throw error;
    const parties = reader.guestLines(text).map((line, place) => {
      const { companions, ...guest } = reader.readTypedParty(line, country);
      const row = place + 1;
      return { ...guest, row, sheet: '', companions: companions.map((companion) => ({ ...companion, row })) };
    });
    return { parties: parties.filter(({ name }) => name), fields: [], warnings: [] };
  }
}
