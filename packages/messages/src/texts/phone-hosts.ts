import { defineTexts } from '../define-texts';

export const phoneHosts = defineTexts(
  {
    guestOf: 'Guest of {{name}}',
    find: 'Find the host',
    free_zero: '{{name}} · full',
    free_one: '{{name}} · 1 free',
    free_other: '{{name}} · {{count, number}} free',
    extras_zero: 'They take free places of {{name}}, and are no extra heads.',
    extras_one: '1 person has no place of {{name}}, and counts as a walk-in.',
    extras_other: '{{count, number}} people have no place of {{name}}, and count as walk-ins.',
    tell: 'Tell {{name}} on WhatsApp',
    arrived: '{{guest}} has just arrived at {{event}}.',
  },
  {
    guestOf: 'Lista de {{name}}',
    find: 'Buscar o anfitrião',
    free_zero: '{{name}} · lotado',
    free_one: '{{name}} · 1 livre',
    free_other: '{{name}} · {{count, number}} livres',
    extras_zero: 'Entra nos lugares livres de {{name}}, sem contar como extra.',
    extras_one: '1 pessoa fica sem lugar de {{name}} e conta como extra.',
    extras_other: '{{count, number}} pessoas ficam sem lugar de {{name}} e contam como extras.',
    tell: 'Avisar {{name}} pelo WhatsApp',
    arrived: '{{guest}} acaba de chegar em {{event}}.',
  },
);
