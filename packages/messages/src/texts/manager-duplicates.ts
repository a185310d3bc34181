import { defineTexts } from '../define-texts';

export const duplicateTexts = defineTexts(
  {
    hint: 'People who may be on the list twice. Pick the one to keep, and merge the other into them.',
    none: 'No likely duplicates',
    reason: {
      same_phone: 'Same phone',
      same_name: 'Same name',
      similar_name: 'Similar name',
    },
    keep: 'Keep',
    party: 'With',
    merge: 'Merge',
    merged: 'Merged',
    mergeTitle: 'Merge {{merged}} into {{kept}}?',
    mergeWarning: 'They become one person, with the RSVP, check-ins and companions of both. This cannot be undone.',
    distinct: 'They are different people',
    showDismissed: 'Show the {{count, number}} set aside',
    more: 'Show more ({{count, number}} left)',
  },
  {
    hint: 'Pessoas que podem estar duas vezes na lista. Escolha qual manter e junte a outra a ela.',
    none: 'Nenhum provável duplicado',
    reason: {
      same_phone: 'Mesmo telefone',
      same_name: 'Mesmo nome',
      similar_name: 'Nome parecido',
    },
    keep: 'Manter',
    party: 'Com',
    merge: 'Juntar',
    merged: 'Registros unidos',
    mergeTitle: 'Juntar {{merged}} a {{kept}}?',
    mergeWarning:
      'Passam a ser uma só pessoa, com o RSVP, os check-ins e os acompanhantes das duas. Não dá para desfazer.',
    distinct: 'São pessoas diferentes',
    showDismissed: 'Rever descartados ({{count, number}})',
    more: 'Mostrar mais (faltam {{count, number}})',
  },
);
