import { compareText, fold, type EventList, type Language, type Party } from '@guestlist/domain';
import { contentTypes, exportList, exportTemplate, type ExportFormat } from '@guestlist/sheets';
import type { WrittenFile } from '../../../base/workers/written-file';
import { unpackList, type PackedList } from '../../../core/list/packed-list';

function byName(list: EventList): Party[] {
  const keyed = [...list.parties()].map((party) => ({ party, key: fold(party.name) }));
  return keyed.sort((a, b) => compareText(a.key, b.key)).map(({ party }) => party);
}

export const exportTasks = {
  async export(input: {
    list: PackedList;
    format: ExportFormat;
    language: Language;
    personIds?: string[];
    links?: Map<string, string>;
  }): Promise<WrittenFile> {
    const { format, language, personIds, links } = input;
    const list = await unpackList(input.list);
    const parties = personIds ? new Set(personIds.flatMap((id) => list.partyOf(id) ?? [])) : byName(list);
    const { setup } = list;
    const options = {
      format,
      language,
      setup,
      links,
      fields: setup.fields,
      hosts: list.setup.hosts,
      personIds: personIds && new Set(personIds),
    };
    return { bytes: await exportList(parties, options), contentType: contentTypes[format] };
  },

  async template(options: Parameters<typeof exportTemplate>[0]): Promise<WrittenFile> {
    return { bytes: await exportTemplate(options), contentType: contentTypes[options.format] };
  },
};
