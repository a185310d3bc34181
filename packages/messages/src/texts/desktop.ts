import { defineTexts } from '../define-texts';

/** What a laptop's shortcuts and the Windows installer say. */
export const desktopTexts = defineTexts(
  {
    running: 'Guest List is running at {{address}}',
    cannotStart: 'Guest List could not start. Restart the computer and try again. The details are in {{log}}',
    noPort: 'Guest List could not start: other programs hold all its ports. Restart the computer and try again.',
    stopped: 'Guest List has quit, and everything is saved. Phones keep their check-ins until you open it again.',
    notRunning: 'Guest List is not running.',
    stillRunning: 'Guest List is still finishing its work. Try again in a minute.',
    reset: "Choose a new password in the page that opened. The administrator's login is {{login}}",
    noBrowser: 'Open this address in a browser: {{address}}',
    windows: {
      starting: 'Opening Guest List…',
      quitting: 'Quitting Guest List…',
      broken: 'Guest List could not run. Install it again: your events are kept.',
      welcome:
        'This installs Guest List for your Windows account. It needs no internet and no administrator.\n\nIf Guest List is already here, it is closed and updated. Your events are kept.',
      needsWindows10: 'Guest List needs Windows 10 or later.',
      inUse: 'Guest List is still running. Close its messages or restart the computer, and try again.',
      openNow: 'Open Guest List',
      quitShortcut: 'Quit Guest List',
      resetShortcut: 'Reset the Guest List password',
      dataKept: 'This removes the program. Your events stay on this computer, and come back if you install it again.',
    },
  },
  {
    running: 'O Guest List está aberto em {{address}}',
    cannotStart:
      'Não foi possível abrir o Guest List. Reinicie o computador e tente de novo. Os detalhes estão em {{log}}',
    noPort:
      'Não foi possível abrir o Guest List: outros programas ocupam todas as suas portas. Reinicie o computador e tente de novo.',
    stopped:
      'O Guest List foi encerrado, e está tudo salvo. Os celulares guardam os check-ins até você abri-lo de novo.',
    notRunning: 'O Guest List não está aberto.',
    stillRunning: 'O Guest List ainda está terminando um trabalho. Tente de novo em um minuto.',
    reset: 'Escolha uma nova senha na página que abriu. O login do administrador é {{login}}',
    noBrowser: 'Abra este endereço em um navegador: {{address}}',
    windows: {
      starting: 'Abrindo o Guest List…',
      quitting: 'Encerrando o Guest List…',
      broken: 'Não foi possível executar o Guest List. Instale-o de novo: seus eventos são mantidos.',
      welcome:
        'O Guest List será instalado na sua conta do Windows. Não é preciso internet nem senha de administrador.\n\nSe ele já estiver instalado, será encerrado e atualizado. Seus eventos são mantidos.',
      needsWindows10: 'O Guest List precisa do Windows 10 ou mais recente.',
      inUse: 'O Guest List ainda está aberto. Feche os avisos dele ou reinicie o computador, e tente de novo.',
      openNow: 'Abrir o Guest List',
      quitShortcut: 'Encerrar o Guest List',
      resetShortcut: 'Redefinir a senha do Guest List',
      dataKept: 'O programa será removido. Seus eventos ficam neste computador e voltam se você o instalar de novo.',
    },
  },
);
