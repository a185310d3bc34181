import { defineTexts } from '../define-texts';

export const venueErrors = defineTexts(
  {
    stays_at_home:
      'This is done on the main server, not on the venue’s laptop. Here you can check guests in, edit the list and the seating, and print reports.',
    not_on_laptop: 'This is done on the venue’s laptop, not on the main server.',
    not_a_venue_link: 'This is not a venue link. On the main server, copy it from Staff, under “Take to the venue”.',
    event_is_here:
      'This server has that event already. Paste the link on the laptop. If this is the laptop, delete its old copy of the event first.',
    unreachable: 'The main server does not answer. Nothing is lost. Connect this laptop to the internet.',
    other_release:
      'The laptop and the main server run different releases. Each keeps its work. Update both to the same release.',
    unknown_link: 'The main server does not accept this link. Make a new one there, and paste it on the laptop.',
    anothers_link: 'Another producer made this event’s venue link. Ask them for it, or revoke it and make your own.',
    event_long_over: 'This event ended over a week ago, so it cannot be taken to a venue.',
    home_restored: 'The main server was restored from a backup. Send everything again.',
  },
  {
    stays_at_home:
      'Isto se faz no servidor principal, não no notebook do local. Aqui você faz check-in, edita a lista e as mesas e imprime relatórios.',
    not_on_laptop: 'Isto se faz no notebook do local, não no servidor principal.',
    not_a_venue_link:
      'Este não é um link para o local. No servidor principal, copie-o em Equipe, “Levar para o local”.',
    event_is_here:
      'Este servidor já tem esse evento. Cole o link no notebook. Se este é o notebook, exclua antes a cópia antiga do evento.',
    unreachable: 'O servidor principal não responde. Nada se perdeu. Conecte este notebook à internet.',
    other_release:
      'O notebook e o servidor principal estão em versões diferentes. Cada um guarda o que fez. Atualize os dois para a mesma versão.',
    unknown_link: 'O servidor principal não aceita este link. Crie um novo lá e cole-o no notebook.',
    anothers_link:
      'Outra pessoa da produção criou o link deste evento para o local. Peça-o a ela, ou revogue-o e crie o seu.',
    event_long_over: 'Este evento terminou há mais de uma semana e não pode mais ser levado para o local.',
    home_restored: 'O servidor principal foi restaurado de um backup. Envie tudo de novo.',
  },
);
