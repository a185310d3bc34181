import { defineTexts } from '../define-texts';

export const phoneHosts = defineTexts(
  {
    guestOf: 'Guest of {{name}}',
    find: 'Find the host',
    free_zero: '{{name}} · full',
    free_one: '{{name}} · 1 free',
    free_other: '{{name}} · {{count, number}} free',
    extras_zero: '{{name}} has room, so this counts as invited.',
    extras_one: '{{name}} has no room for 1 person, who counts as a walk-in.',
    extras_other: '{{name}} has no room for {{count, number}} people, who count as walk-ins.',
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
    extras_one: '{{name}} não tem lugar para 1 pessoa, que conta como extra.',
    extras_other: '{{name}} não tem lugar para {{count, number}} pessoas, que contam como extras.',
    tell: 'Avisar {{name}} pelo WhatsApp',
    arrived: '{{guest}} acaba de chegar em {{event}}.',
  },
);
