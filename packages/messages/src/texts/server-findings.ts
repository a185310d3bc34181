import { defineTexts } from '../define-texts';

/** What the Test buttons of the Server page find. */
export const findingTexts = defineTexts(
  {
    address_works: 'It works: this address leads to this server, securely.',
    address_unknown:
      'This name was not found on the internet. Check its spelling and this computer’s connection. A new name can take some hours to work.',
    address_silent:
      'Nothing answers at this address. Check that it points to this server. Some routers hide it from the inside, so also try it on a phone with Wi-Fi off.',
    address_certificate:
      'This address has no valid security certificate, so browsers will warn your guests away. Tell whoever hosts it.',
    address_of_another:
      'Something answers at this address, but it is not this server. Links made with it would not open your events.',
    address_private:
      'It leads to this server, but only from this computer or its network. Guests at home cannot open it.',
    address_plain:
      'It leads to this server, but passwords and guests’ details would travel unprotected. Use an address that starts with https.',
    network_works: 'It works: another device reached this address in the last ten minutes.',
    network_closed: 'Phones on this network are not let in.',
    network_none: 'This computer is on no local network. Join the Wi-Fi or hotspot that the phones use.',
    network_blocked:
      'This computer will not take visits at this address: another program may be using it. Choose another address, or restart the computer.',
    network_virtual:
      'This address seems to belong to a VPN or a virtual machine, which phones cannot reach. Join the phones’ Wi-Fi, and choose its address.',
    network_unvisited:
      'This computer is ready, but no phone has come in the last ten minutes. Scan the code with one, and test again. If it does not open, check that both are on the same Wi-Fi, and that this computer’s firewall allows Node.js. A venue’s guest Wi-Fi often keeps devices apart: use a phone’s hotspot instead.',
    whatsapp_works:
      'It works: Meta accepts the token and the number. To try the templates and replies, send an invitation to yourself.',
    whatsapp_token:
      'Meta does not accept the access token. It may have expired: make a permanent one, and paste it here.',
    whatsapp_silent: 'Meta did not answer, or is busy. Check this computer’s internet connection, and test again.',
    whatsapp_refused:
      'Meta refused this number. Check the phone number ID, which is not the phone number itself, and that the token is of the same account.',
    whatsapp_no_replies:
      'Meta accepts the token and the number, but guests’ replies cannot arrive until this server has a public address that starts with https.',
    email_works: 'It works: the mail server accepts this account. No message was sent.',
    email_login:
      'The mail server does not accept this user and password. Some, such as Gmail, want an app password instead of your own.',
    email_silent:
      'No connection could be made to a mail server there. Check its name, the port and this computer’s internet connection.',
    email_refused: 'The mail server answers, but refuses the connection or cannot protect it. Try port 587 or 465.',
  },
  {
    address_works: 'Funciona: este endereço leva a este servidor, com segurança.',
    address_unknown:
      'Este nome não foi encontrado na internet. Confira a grafia e a conexão deste computador. Um nome novo pode levar algumas horas para funcionar.',
    address_silent:
      'Nada responde neste endereço. Confira se ele aponta para este servidor. Alguns roteadores o escondem de quem está dentro da rede: tente também em um celular com o Wi-Fi desligado.',
    address_certificate:
      'Este endereço não tem um certificado de segurança válido, e os navegadores vão alertar os convidados. Avise quem cuida da hospedagem.',
    address_of_another:
      'Algo responde neste endereço, mas não é este servidor. Os links feitos com ele não abririam os seus eventos.',
    address_private:
      'Leva a este servidor, mas só a partir deste computador ou da rede dele. Os convidados não conseguem abri-lo de casa.',
    address_plain:
      'Leva a este servidor, mas senhas e dados dos convidados viajariam sem proteção. Use um endereço que comece com https.',
    network_works: 'Funciona: outro aparelho chegou a este endereço nos últimos dez minutos.',
    network_closed: 'Os celulares desta rede não estão liberados.',
    network_none:
      'Este computador não está em nenhuma rede local. Conecte-o ao Wi-Fi ou ao ponto de acesso que os celulares usam.',
    network_blocked:
      'Este computador não aceita visitas neste endereço: outro programa pode estar usando-o. Escolha outro endereço ou reinicie o computador.',
    network_virtual:
      'Este endereço parece ser de uma VPN ou máquina virtual, que os celulares não alcançam. Conecte-se ao Wi-Fi dos celulares e escolha o endereço dele.',
    network_unvisited:
      'Este computador está pronto, mas nenhum celular chegou nos últimos dez minutos. Leia o código com um e teste de novo. Se não abrir, confira se os dois estão no mesmo Wi-Fi e se o firewall deste computador permite o Node.js. O Wi-Fi de visitantes costuma isolar os aparelhos: use o ponto de acesso de um celular.',
    whatsapp_works:
      'Funciona: a Meta aceita o token e o número. Para testar os modelos e as respostas, envie um convite para você.',
    whatsapp_token: 'A Meta não aceita o token de acesso. Ele pode ter vencido: gere um permanente e cole aqui.',
    whatsapp_silent: 'A Meta não respondeu ou está ocupada. Confira a internet deste computador e teste de novo.',
    whatsapp_refused:
      'A Meta recusou este número. Confira a identificação do número, que não é o próprio telefone, e se o token é da mesma conta.',
    whatsapp_no_replies:
      'A Meta aceita o token e o número, mas as respostas dos convidados só chegam quando este servidor tiver um endereço público que comece com https.',
    email_works: 'Funciona: o servidor de e-mail aceita esta conta. Nenhuma mensagem foi enviada.',
    email_login:
      'O servidor de e-mail não aceita este usuário e senha. Alguns, como o Gmail, pedem uma senha de app no lugar da sua.',
    email_silent:
      'Não foi possível conectar a um servidor de e-mail aí. Confira o nome, a porta e a internet deste computador.',
    email_refused:
      'O servidor de e-mail responde, mas recusa a conexão ou não consegue protegê-la. Tente a porta 587 ou 465.',
  },
);
