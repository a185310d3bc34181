import { defineTexts } from '../define-texts';

export const columnTexts = defineTexts(
  {
    columns: 'Columns',
    earlier: 'Move {{name}} left',
    later: 'Move {{name}} right',
    reset: 'Back to the usual columns',
  },
  {
    columns: 'Colunas',
    earlier: 'Mover {{name}} para a esquerda',
    later: 'Mover {{name}} para a direita',
    reset: 'Voltar às colunas padrão',
  },
);
