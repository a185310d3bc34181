import { defineTexts } from '../define-texts';

/** Any link that is made to be handed to someone. */
export const linkTexts = defineTexts(
  {
    copy: 'Copy link',
    copied: 'Link copied',
    copyByHand: 'The link is selected. Press Ctrl+C or ⌘C to copy it.',
    unreachable: 'This link opens only on this computer',
    unreachableFix:
      'For phones on the same Wi-Fi, start the server with {{command}}. For anyone else, give the server a public address and put it in the PUBLIC_URL setting. Then copy the link from here again.',
  },
  {
    copy: 'Copiar link',
    copied: 'Link copiado',
    copyByHand: 'O link está selecionado. Aperte Ctrl+C ou ⌘C para copiar.',
    unreachable: 'Este link só abre neste computador',
    unreachableFix:
      'Para celulares no mesmo Wi-Fi, inicie o servidor com {{command}}. Para as demais pessoas, dê ao servidor um endereço público e informe-o na configuração PUBLIC_URL. Depois copie o link daqui de novo.',
  },
);
