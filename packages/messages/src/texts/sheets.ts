import type {
  AccountLine,
  Correction,
  Language,
  QuestionOption,
  ReadingFailure,
  ReadingQuestion,
  ReadingWarning,
} from '@guestlist/domain';
import { defineTexts } from '../define-texts';
import { translator } from '../translator';

/** Reading and writing spreadsheets. */
export const sheetTexts = defineTexts(
  {
    failure: {
      empty_file: 'This file is empty. Choose one that has the guests in it.',
      pdf_file: 'This is a PDF. Send the spreadsheet it came from, or copy the names and paste them.',
      password_protected: 'This workbook is protected by a password. Save a copy without one and send that.',
      damaged_file: 'This workbook is incomplete or damaged. Download or save it again.',
      not_a_spreadsheet: 'This is not a spreadsheet. Send an .xlsx, .xls, .ods, .csv or .txt file, or paste the names.',
      file_too_large: 'This file is larger than {{limit, number}} MB. Remove its pictures or split it.',
      unpacked_too_large: 'This workbook unpacks to more than {{limit, number}} MB. Save only the list, as .csv.',
      too_many_rows: 'This file has more than {{limit, number}} rows. Split it.',
      too_many_columns: 'This file has more than {{limit, number}} columns. Keep only those you need.',
      too_many_people: 'This list has more than {{limit, number}} people. Check its count columns.',
    },
    warning: {
      sheet_skipped: 'The sheet "{{sheet}}" was left out: it does not look like more guests.',
      sheet_hidden: 'The sheet "{{sheet}}" was left out because it is hidden.',
      no_header: 'There is no header, so columns were recognised by what they hold.',
      names_doubtful: 'The column {{column}} was taken for the names, but does not look like names of people.',
      repeat_skipped: '"{{value}}" was skipped: a later row is about the same person.',
      text_skipped: '"{{value}}" was skipped: it reads as a title or a remark.',
      heading_skipped: '"{{value}}" was read as a section heading, not as a guest.',
      maybe_heading: '"{{value}}" was read as a guest, but may be a heading.',
      total_skipped: '"{{value}}" was skipped: it is a total.',
      total_differs: "The file's own total, {{value}}, differs from the number of people read.",
      other_table_skipped: '"{{value}}" was skipped: it belongs to another table.',
      no_name: '"{{value}}" was skipped: the row has no name.',
      name_borrowed: 'The row has no guest name, so "{{value}}" stands in for it.',
      joined_above: '"{{value}}" has no guest of its own, so it joined the party above.',
      name_split: '"{{value}}" could be one person or two. Check how it was read.',
      name_repeated: '"{{value}}" is in the file more than once. Each was kept.',
      size_unknown: '"{{value}}" does not say how many people come. Check its seats.',
      bad_phone: '"{{value}}" is not a valid phone. It was kept in the notes.',
      phone_ruined: 'The spreadsheet rounded the phone "{{value}}" and lost its digits. It was kept in the notes.',
      ninth_digit_added: '"{{value}}" was given a ninth digit. Check that it did not lose another one.',
      unknown_value: '"{{value}}" under {{column}} was not understood. It was kept in the notes.',
      bad_count: '"{{value}}" under {{column}} is not a head count. It was kept in the notes.',
      count_differs: '{{column}} says {{value}}, but the row names more people. All were kept.',
      party_split: 'The party of "{{value}}" has too many companions, so it was split.',
      too_long: '"{{value}}" is too long and was shortened. The notes keep as much of it as fits.',
    },
    question: {
      sheet: 'Is the sheet "{{value}}" part of the guest list?',
      header_row: 'Is "{{value}}" the header of the list?',
      name_column: "Which column has the guests' names?",
      column_meaning: 'What does the column {{column}} hold, as in "{{value}}"?',
      fill_down: 'What does an empty cell under {{column}} mean?',
      parties: 'Which rows are one party?',
      seats: 'Who is counted under {{column}}?',
      rows_are_guests: 'Is a row such as "{{value}}" a guest?',
      struck_rows: 'Some rows are struck through, such as "{{value}}". Do they stay on the list?',
      hidden_rows: 'Some rows are hidden, such as "{{value}}". Do they stay on the list?',
      repeated_rows: 'Some names come again further down, such as "{{value}}". Do the earlier rows stay?',
      one_or_two: 'Is a name such as "{{value}}" one person?',
      people_mentioned: 'A remark such as "{{value}}" speaks of people who have no seat. Do they count?',
      size_unknown: 'A row such as "{{value}}" does not say how many come. How many people are on the list?',
      count_differs: 'A row such as "{{value}}" names more people than {{column}} counts. Which is right?',
      bad_count: '"{{value}}" under {{column}} is not a head count. How many people are on the list?',
      total_differs: "The file's own total is {{value}}, and the rows give another. Which is right?",
      names_doubtful: 'The column {{column}} does not look like names of people. Are these the guests?',
      no_name: 'Many rows have no name, such as "{{value}}", and were left out. Is that right?',
      answer: 'What does the answer "{{value}}" mean?',
      ninth_digit: 'Are ten-digit mobiles such as {{value}} old Brazilian numbers that only lack the ninth digit?',
    },
    meaning: {
      name: 'Name',
      firstName: 'First name',
      middleName: 'Middle name',
      lastName: 'Last name',
      standInName: 'Name to use where the guest has none',
      regrets: 'A mark means not coming',
      confirmedCount: 'Number confirmed',
      phone: 'Phone',
      email: 'E-mail',
      countryCode: 'Country code',
      areaCode: 'Area code',
      table: 'Table',
      rsvp: 'RSVP',
      companions: 'Companions',
      companionLastName: "Companion's last name",
      childNames: "Children's names",
      companionCount: 'Number of companions',
      partySize: 'Total people in the party',
      adults: 'Number of adults',
      children: 'Number of children',
      household: 'Same value, same party',
      label: 'Name on the invitation',
      companionOf: 'Companion of',
      group: 'Group',
      hostId: 'Host',
      band: 'Age or age band',
      isChild: 'A mark means a child',
      charge: 'Charge',
      vip: 'VIP',
      waiting: 'On the waiting list',
      notes: 'Notes',
      authorisedBy: 'Authorised by',
      partyId: 'Party ID',
      personId: 'Person ID',
      field: 'Custom field',
      ignore: 'Do not import',
    },
    account: {
      rows_one: '{{count, number}} row',
      rows_other: '{{count, number}} rows',
      namesInCell_one: '{{count, number}} more name in the cells of {{column}}',
      namesInCell_other: '{{count, number}} more names in the cells of {{column}}',
      seatsInCell_one: '{{count, number}} seat written beside a name in {{column}}',
      seatsInCell_other: '{{count, number}} seats written beside the names in {{column}}',
      namesInColumn_one: '{{count, number}} companion from column {{column}}',
      namesInColumn_other: '{{count, number}} companions from column {{column}}',
      seatsInColumn_one: '{{count, number}} seat from column {{column}}',
      seatsInColumn_other: '{{count, number}} seats from column {{column}}',
      seatsAdded_one: '{{count, number}} seat that you added',
      seatsAdded_other: '{{count, number}} seats that you added',
      header_one: '{{count, number}} repeated header',
      header_other: '{{count, number}} repeated headers',
      heading_one: '{{count, number}} heading',
      heading_other: '{{count, number}} headings',
      total_one: '{{count, number}} total',
      total_other: '{{count, number}} totals',
      text_one: '{{count, number}} title or remark',
      text_other: '{{count, number}} titles or remarks',
      otherTable_one: '{{count, number}} row of another table',
      otherTable_other: '{{count, number}} rows of another table',
      nameless_one: '{{count, number}} row without a name',
      nameless_other: '{{count, number}} rows without a name',
      struck_one: '{{count, number}} struck-through row',
      struck_other: '{{count, number}} struck-through rows',
      hidden_one: '{{count, number}} hidden row',
      hidden_other: '{{count, number}} hidden rows',
      repeated_one: '{{count, number}} row of someone who is listed again',
      repeated_other: '{{count, number}} rows of people who are listed again',
      leftOut_one: '{{count, number}} row that you left out',
      leftOut_other: '{{count, number}} rows that you left out',
    },
    role: {
      guest: 'Guest',
      companion: 'Companion',
      header: 'Header',
      heading: 'Heading',
      total: 'Total',
      text: 'Title or remark',
      otherTable: 'Another table',
      nameless: 'No name',
      struck: 'Struck through',
      hidden: 'Hidden',
      repeated: 'Listed again',
      leftOut: 'Not a guest',
    },
    partyRule: {
      row: 'Each row is its own party',
      key: 'Rows with the same value are one party',
      run: 'Neighbouring rows with the same value are one party',
      opener: 'A filled cell starts a party, and the rows under it join',
      follower: 'A marked row joins the party above',
      link: 'The column says who they come with',
      gap: 'An empty row ends a party',
    },
    seatRule: {
      row: "A count is of that row's own people",
      party: 'A count is of the whole party, with those on other rows',
      names: 'Counts add nobody',
    },
    option: {
      asRead: 'Leave it as it was read',
      lastRow: 'The list ends at row {{row}}',
      sized_one: 'Row {{row}} is 1 person',
      sized_other: 'Row {{row}} is {{count, number}} people',
      likewise: '{{first}}, and the others like it change too',
      use: 'Import it',
      skip: 'Leave it out',
      keep: 'Keep them',
      drop: 'Leave them out',
      noHeader: 'There is no header',
      headerRow: 'Row {{row}} is the header',
      field: 'Something else: keep it as a custom field',
      fill: 'The same as above',
      empty: 'Nothing',
      split: 'Separate people',
      whole: 'One person',
      confirmed: 'Coming',
      declined: 'Not coming',
      none: 'No answer yet',
      yes: 'Yes',
      no: 'No',
      lines: 'Each line is one guest or party',
      cells: 'Columns separated by {{separator}}',
      tab: 'tabs',
    },
    file: { hostsList: "Host's list", sheet: 'Guests', yes: 'Yes', private: 'private' },
  },
  {
    failure: {
      empty_file: 'Este arquivo está vazio. Escolha um que tenha os convidados.',
      pdf_file: 'Este arquivo é um PDF. Envie a planilha original, ou copie os nomes e cole aqui.',
      password_protected: 'Esta planilha é protegida por senha. Salve uma cópia sem senha e envie a cópia.',
      damaged_file: 'Esta planilha está incompleta ou danificada. Baixe ou salve de novo.',
      not_a_spreadsheet: 'Isto não é uma planilha. Envie um arquivo .xlsx, .xls, .ods, .csv ou .txt, ou cole os nomes.',
      file_too_large: 'Este arquivo tem mais de {{limit, number}} MB. Remova as imagens ou divida-o.',
      unpacked_too_large: 'Descompactada, esta planilha passa de {{limit, number}} MB. Salve só a lista, em .csv.',
      too_many_rows: 'Este arquivo tem mais de {{limit, number}} linhas. Divida-o.',
      too_many_columns: 'Este arquivo tem mais de {{limit, number}} colunas. Deixe só as necessárias.',
      too_many_people: 'Esta lista tem mais de {{limit, number}} pessoas. Confira as colunas de quantidade.',
    },
    warning: {
      sheet_skipped: 'A aba "{{sheet}}" ficou de fora: não parece trazer outros convidados.',
      sheet_hidden: 'A aba "{{sheet}}" ficou de fora porque está oculta.',
      no_header: 'Não há cabeçalho, então as colunas foram reconhecidas pelo conteúdo.',
      names_doubtful: 'A coluna {{column}} foi lida como a dos nomes, mas não parece trazer nomes de pessoas.',
      repeat_skipped: '"{{value}}" foi ignorado: uma linha mais abaixo é da mesma pessoa.',
      text_skipped: '"{{value}}" foi ignorado: parece um título ou um recado.',
      heading_skipped: '"{{value}}" foi lido como título de seção, e não como convidado.',
      maybe_heading: '"{{value}}" foi lido como convidado, mas pode ser um título.',
      total_skipped: '"{{value}}" foi ignorado: é um total.',
      total_differs: 'O total do próprio arquivo, {{value}}, é diferente do número de pessoas lidas.',
      other_table_skipped: '"{{value}}" foi ignorado: faz parte de outra tabela.',
      no_name: '"{{value}}" foi ignorado: a linha não tem nome.',
      name_borrowed: 'A linha não tem o nome do convidado, então ficou "{{value}}" no lugar.',
      joined_above: '"{{value}}" não tem titular, então entrou no convite de cima.',
      name_split: '"{{value}}" pode ser uma pessoa ou duas. Confira como foi lido.',
      name_repeated: '"{{value}}" aparece mais de uma vez no arquivo. Todos foram mantidos.',
      size_unknown: '"{{value}}" não diz quantas pessoas vêm. Confira os lugares.',
      bad_phone: '"{{value}}" não é um telefone válido. O texto ficou nas observações.',
      phone_ruined: 'A planilha arredondou o telefone "{{value}}" e perdeu dígitos. O texto ficou nas observações.',
      ninth_digit_added: '"{{value}}" ganhou o nono dígito. Confira se não é outro dígito que falta.',
      unknown_value: 'Não deu para entender "{{value}}" em {{column}}. O texto ficou nas observações.',
      bad_count: '"{{value}}" em {{column}} não é uma quantidade de pessoas. O texto ficou nas observações.',
      count_differs: '{{column}} diz {{value}}, mas a linha traz mais nomes. Todos foram mantidos.',
      party_split: 'O convite de "{{value}}" tem acompanhantes demais e foi dividido.',
      too_long: '"{{value}}" é longo demais e foi encurtado. As observações guardam o que couber.',
    },
    question: {
      sheet: 'A aba "{{value}}" faz parte da lista de convidados?',
      header_row: '"{{value}}" é o cabeçalho da lista?',
      name_column: 'Qual coluna traz os nomes dos convidados?',
      column_meaning: 'O que a coluna {{column}} traz, como em "{{value}}"?',
      fill_down: 'O que quer dizer {{column}} em branco?',
      parties: 'Quais linhas são do mesmo convite?',
      seats: 'Quem está contado em {{column}}?',
      rows_are_guests: 'Uma linha como "{{value}}" é um convidado?',
      struck_rows: 'Há linhas riscadas, como "{{value}}". Elas ficam na lista?',
      hidden_rows: 'Há linhas ocultas, como "{{value}}". Elas ficam na lista?',
      repeated_rows: 'Há nomes que aparecem de novo mais abaixo, como "{{value}}". As primeiras linhas ficam?',
      one_or_two: 'Um nome como "{{value}}" é uma pessoa só?',
      people_mentioned: 'Uma anotação como "{{value}}" fala de gente que não tem lugar. Essas pessoas entram na conta?',
      size_unknown: 'Uma linha como "{{value}}" não diz quantos vêm. Quantas pessoas a lista tem?',
      count_differs: 'Uma linha como "{{value}}" traz mais nomes do que o número em {{column}}. O que vale?',
      bad_count: '"{{value}}" em {{column}} não é uma quantidade. Quantas pessoas a lista tem?',
      total_differs: 'O total do próprio arquivo é {{value}}, e as linhas dão outro. O que vale?',
      names_doubtful: 'A coluna {{column}} não parece trazer nomes de pessoas. São esses os convidados?',
      no_name: 'Muitas linhas não têm nome, como "{{value}}", e ficaram de fora. Está certo?',
      answer: 'O que quer dizer a resposta "{{value}}"?',
      ninth_digit: 'Celulares de dez dígitos, como {{value}}, são números antigos, em que só falta o nono dígito?',
    },
    meaning: {
      name: 'Nome',
      firstName: 'Primeiro nome',
      middleName: 'Nome do meio',
      lastName: 'Sobrenome',
      standInName: 'Nome a usar quando falta o do convidado',
      regrets: 'Marcado quer dizer que não vai',
      confirmedCount: 'Número de confirmados',
      phone: 'Telefone',
      email: 'E-mail',
      countryCode: 'DDI',
      areaCode: 'DDD',
      table: 'Mesa',
      rsvp: 'RSVP',
      companions: 'Acompanhantes',
      companionLastName: 'Sobrenome do acompanhante',
      childNames: 'Nomes das crianças',
      companionCount: 'Número de acompanhantes',
      partySize: 'Total de pessoas no convite',
      adults: 'Número de adultos',
      children: 'Número de crianças',
      household: 'Mesmo valor, mesmo convite',
      label: 'Nome no convite',
      companionOf: 'Acompanhante de',
      group: 'Grupo',
      hostId: 'Anfitrião',
      band: 'Idade ou faixa etária',
      isChild: 'Marcado quer dizer criança',
      charge: 'Cobrança',
      vip: 'VIP',
      waiting: 'Na lista de espera',
      notes: 'Observações',
      authorisedBy: 'Autorizado por',
      partyId: 'ID do convite',
      personId: 'ID da pessoa',
      field: 'Campo personalizado',
      ignore: 'Não importar',
    },
    account: {
      rows_one: '{{count, number}} linha',
      rows_other: '{{count, number}} linhas',
      namesInCell_one: '{{count, number}} outro nome nas células de {{column}}',
      namesInCell_other: '{{count, number}} outros nomes nas células de {{column}}',
      seatsInCell_one: '{{count, number}} lugar anotado junto a um nome em {{column}}',
      seatsInCell_other: '{{count, number}} lugares anotados junto aos nomes em {{column}}',
      namesInColumn_one: '{{count, number}} acompanhante da coluna {{column}}',
      namesInColumn_other: '{{count, number}} acompanhantes da coluna {{column}}',
      seatsInColumn_one: '{{count, number}} lugar da coluna {{column}}',
      seatsInColumn_other: '{{count, number}} lugares da coluna {{column}}',
      seatsAdded_one: '{{count, number}} lugar que você incluiu',
      seatsAdded_other: '{{count, number}} lugares que você incluiu',
      header_one: '{{count, number}} cabeçalho repetido',
      header_other: '{{count, number}} cabeçalhos repetidos',
      heading_one: '{{count, number}} título de seção',
      heading_other: '{{count, number}} títulos de seção',
      total_one: '{{count, number}} total',
      total_other: '{{count, number}} totais',
      text_one: '{{count, number}} título ou recado',
      text_other: '{{count, number}} títulos ou recados',
      otherTable_one: '{{count, number}} linha de outra tabela',
      otherTable_other: '{{count, number}} linhas de outra tabela',
      nameless_one: '{{count, number}} linha sem nome',
      nameless_other: '{{count, number}} linhas sem nome',
      struck_one: '{{count, number}} linha riscada',
      struck_other: '{{count, number}} linhas riscadas',
      hidden_one: '{{count, number}} linha oculta',
      hidden_other: '{{count, number}} linhas ocultas',
      repeated_one: '{{count, number}} linha de alguém que aparece de novo',
      repeated_other: '{{count, number}} linhas de pessoas que aparecem de novo',
      leftOut_one: '{{count, number}} linha que você deixou de fora',
      leftOut_other: '{{count, number}} linhas que você deixou de fora',
    },
    role: {
      guest: 'Convidado',
      companion: 'Acompanhante',
      header: 'Cabeçalho',
      heading: 'Título de seção',
      total: 'Total',
      text: 'Título ou recado',
      otherTable: 'Outra tabela',
      nameless: 'Sem nome',
      struck: 'Riscada',
      hidden: 'Oculta',
      repeated: 'Aparece de novo',
      leftOut: 'Não é convidado',
    },
    partyRule: {
      row: 'Cada linha é um convite',
      key: 'Linhas com o mesmo valor são um convite',
      run: 'Linhas vizinhas com o mesmo valor são um convite',
      opener: 'Uma célula preenchida abre o convite, e as linhas de baixo entram nele',
      follower: 'A linha marcada entra no convite de cima',
      link: 'A coluna diz com quem a pessoa vem',
      gap: 'Uma linha vazia encerra o convite',
    },
    seatRule: {
      row: 'A quantidade é só daquela linha',
      party: 'A quantidade é do convite todo, com quem está em outras linhas',
      names: 'As quantidades não somam ninguém',
    },
    option: {
      asRead: 'Deixar como foi lido',
      lastRow: 'A lista termina na linha {{row}}',
      sized_one: 'A linha {{row}} fica com 1 pessoa',
      sized_other: 'A linha {{row}} fica com {{count, number}} pessoas',
      likewise: '{{first}}, e as parecidas também mudam',
      use: 'Importar',
      skip: 'Deixar de fora',
      keep: 'Manter',
      drop: 'Deixar de fora',
      noHeader: 'Não há cabeçalho',
      headerRow: 'A linha {{row}} é o cabeçalho',
      field: 'Outra coisa: guardar como campo personalizado',
      fill: 'Igual à linha de cima',
      empty: 'Nada',
      split: 'Pessoas diferentes',
      whole: 'Uma pessoa só',
      confirmed: 'Vai',
      declined: 'Não vai',
      none: 'Ainda sem resposta',
      yes: 'Sim',
      no: 'Não',
      lines: 'Cada linha é um convidado ou convite',
      cells: 'Colunas separadas por {{separator}}',
      tab: 'tabulação',
    },
    file: { hostsList: 'Lista do anfitrião', sheet: 'Convidados', yes: 'Sim', private: 'privado' },
  },
);

/** The reason alone: the caller shows the sheet and the row beside it. */
export function describeWarning({ code, ...values }: ReadingWarning, language: Language): string {
  return translator(sheetTexts, language)(`warning.${code}`, values);
}

export function describeQuestion({ code, column, value }: ReadingQuestion, language: Language): string {
  return translator(sheetTexts, language)(`question.${code}`, { column, value });
}

/** What an answer says, without its counts. */
export function describeOption({ corrections: [said], column }: QuestionOption, language: Language): string {
  const text = describeCorrection(said, language);
  return column ? `${column}: ${text}` : text;
}

function describeCorrection(said: Correction | undefined, language: Language): string {
  const t = translator(sheetTexts, language);
  switch (said?.kind) {
    case 'separator':
      if (said.separator === 'none') return t('option.lines');
      return t('option.cells', { separator: said.separator === '\t' ? t('option.tab') : `"${said.separator}"` });
    case 'sheet':
      return t(said.used ? 'option.use' : 'option.skip');
    case 'headerRow':
      return said.row === 0 ? t('option.noHeader') : t('option.headerRow', { row: said.row });
    case 'column':
      return t(said.meaning === 'field' ? 'option.field' : `meaning.${said.meaning}`);
    case 'fillDown':
      return t(said.fill ? 'option.fill' : 'option.empty');
    case 'parties':
      return t(`partyRule.${said.rule.by}`);
    case 'seats':
      return t(`seatRule.${said.rule}`);
    case 'rows':
      return t(`role.${said.role}`);
    case 'names':
      return t(said.split ? 'option.split' : 'option.whole');
    case 'lastRow':
      return t('option.lastRow', { row: said.row });
    case 'accept':
      return t('option.asRead');
    case 'sizes': {
      const [size] = said.sizes;
      if (!size?.people) return t('option.asRead');
      const first = t('option.sized', { row: size.row, count: size.people });
      return said.sizes.length > 1 ? t('option.likewise', { first }) : first;
    }
    case 'marked':
      return t(said.keep ? 'option.keep' : 'option.drop');
    case 'answer':
      return t(`option.${said.meaning}`);
    case 'ninthDigit':
      return t(said.add ? 'option.yes' : 'option.no');
    default:
      return t('option.yes');
  }
}

/** "141 seats from column numGuests", without its sign. */
export function describeAccountLine({ code, people, column }: AccountLine, language: Language): string {
  return translator(sheetTexts, language)(`account.${code}`, { count: Math.abs(people), column });
}

export function describeFailure({ code, limit }: ReadingFailure, language: Language): string {
  return translator(sheetTexts, language)(`failure.${code}`, { limit });
}
