import { defineTexts } from '../define-texts';

/** Any link that is made to be handed to someone. */
export const linkTexts = defineTexts(
  {
    copy: 'Copy link',
    copied: 'Link copied',
    copyByHand: 'The link is selected. Press Ctrl+C or ⌘C to copy it.',
    unreachable: 'This link opens only on this computer',
    unreachableFix:
      'On the Server page, the administrator can let phones on this network in, or set a public address for everyone else. Then copy the link from here again.',
    toServer: 'Open the Server page',
  },
  {
    copy: 'Copiar link',
    copied: 'Link copiado',
    copyByHand: 'O link está selecionado. Aperte Ctrl+C ou ⌘C para copiar.',
    unreachable: 'Este link só abre neste computador',
    unreachableFix:
      'Na página Servidor, a administração pode liberar os celulares desta rede ou informar um endereço público para as demais pessoas. Depois copie o link daqui de novo.',
    toServer: 'Abrir a página Servidor',
  },
);
