import type { Language } from '@guestlist/domain';

const accented = {
  Araguaina: 'Araguaína',
  Asuncion: 'Asunción',
  Bahia: 'Salvador',
  Belem: 'Belém',
  Bogota: 'Bogotá',
  Cancun: 'Cancún',
  Cuiaba: 'Cuiabá',
  Eirunepe: 'Eirunepé',
  Maceio: 'Maceió',
  Noronha: 'Fernando de Noronha',
  Santarem: 'Santarém',
  Sao_Paulo: 'São Paulo',
  Sao_Tome: 'São Tomé',
};

/** The cities of time zones, where an IANA name misspells one that our users look for. Browsers translate none. */
export const cityNames: Record<Language, Record<string, string>> = {
  en: { ...accented, Calcutta: 'Kolkata', Kiev: 'Kyiv', Saigon: 'Ho Chi Minh City' },
  'pt-BR': {
    ...accented,
    Amsterdam: 'Amsterdã',
    Asuncion: 'Assunção',
    Athens: 'Atenas',
    Azores: 'Açores',
    Berlin: 'Berlim',
    Brussels: 'Bruxelas',
    Cape_Verde: 'Cabo Verde',
    Lisbon: 'Lisboa',
    London: 'Londres',
    Madrid: 'Madri',
    Mexico_City: 'Cidade do México',
    Montevideo: 'Montevidéu',
    New_York: 'Nova York',
    Rome: 'Roma',
    Tokyo: 'Tóquio',
    Vienna: 'Viena',
    Zurich: 'Zurique',
  },
};
