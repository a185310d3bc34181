import { defineTexts } from '../define-texts';

/** What every screen says when it acts on someone, or holds typed work. */
export const editingTexts = defineTexts(
  {
    changed: 'Changed: {{who}}',
    saved: 'Saved',
    removed: 'Removed: {{who}}',
    seatOf: 'a companion of {{name}}',
    andOthers_one: '{{name}} and 1 other',
    andOthers_other: '{{name}} and {{count, number}} others',
    undo: 'Undo',
    undone: 'Undone: {{what}}',
    partlyUndone: 'Undone, except for what was changed since: {{what}}',
    changedSince: 'Nothing was undone, because it has been changed since.',
    unsaved: 'You have changes that are not saved yet.',
    discardQuestion: 'Discard your changes? What you typed has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  {
    changed: 'Alterado: {{who}}',
    saved: 'Salvo',
    removed: 'Removido: {{who}}',
    seatOf: 'acompanhante de {{name}}',
    andOthers_one: '{{name}} e mais 1',
    andOthers_other: '{{name}} e mais {{count, number}}',
    undo: 'Desfazer',
    undone: 'Desfeito: {{what}}',
    partlyUndone: 'Desfeito, menos o que foi alterado depois: {{what}}',
    changedSince: 'Nada foi desfeito, porque houve outra alteração depois.',
    unsaved: 'Você tem alterações que ainda não foram salvas.',
    discardQuestion: 'Descartar as alterações? O que você digitou não foi salvo.',
    discard: 'Descartar',
    keepEditing: 'Continuar editando',
  },
);
