import { defineTexts } from '../define-texts';

/** What changing the server’s settings, or working with its backups, can fail with. */
export const administrationErrors = defineTexts(
  {
    setting_fixed: 'This was fixed by whoever installed the server, and cannot be changed here.',
    not_an_address: 'Type an address with nothing after the name, such as https://guests.example.com.',
    address_gone: 'This computer no longer has that address. Choose another.',
    secret_needed: 'Fill this in.',
    secret_needed_again: 'The server, port or user has changed, so type the password again.',
    user_needed: 'Type the user that this password belongs to.',
    not_a_sender: 'Type an e-mail address, such as invitations@example.com.',
    nothing_to_test: 'There is no account to test yet.',
    folder_incomplete: 'Type the folder’s whole path, such as E:\\Backups.',
    folder_missing: 'This folder was not found. If it is on a USB drive, plug that in.',
    folder_unwritable: 'Nothing can be saved in this folder. It may be full or protected.',
    folder_is_own:
      'The data already lies in this folder. Choose one on another disk, or one that is synced to the cloud.',
    backups_elsewhere:
      'This server uses a separate database, which whoever runs it backs up. You can still download a backup.',
    backup_damaged: 'This file is not a backup, or it is damaged or incomplete. Nothing was changed.',
    backup_newer: 'This backup was made by a newer version. Upgrade this server first. Nothing was changed.',
    backup_failed: 'The backup could not be saved. Check that the disk has free space.',
    restore_failed:
      'The backup could not be restored, and nothing was changed. Check that the disk has free space, or try another backup.',
    restore_shared:
      'Other servers are using this database. Ask whoever runs them to leave only one running, then restore.',
  },
  {
    setting_fixed: 'Isto foi fixado por quem instalou o servidor e não pode ser mudado aqui.',
    not_an_address: 'Digite um endereço sem nada depois do nome, como https://convidados.exemplo.com.br.',
    address_gone: 'Este computador não tem mais esse endereço. Escolha outro.',
    secret_needed: 'Preencha este campo.',
    secret_needed_again: 'O servidor, a porta ou o usuário mudou. Digite a senha de novo.',
    user_needed: 'Digite o usuário desta senha.',
    not_a_sender: 'Digite um e-mail, como convites@exemplo.com.br.',
    nothing_to_test: 'Ainda não há conta para testar.',
    folder_incomplete: 'Digite o caminho completo da pasta, como E:\\Backups.',
    folder_missing: 'Esta pasta não foi encontrada. Se ela fica em um pen drive, conecte-o.',
    folder_unwritable: 'Não é possível salvar nesta pasta. Ela pode estar cheia ou protegida.',
    folder_is_own: 'Os dados já ficam nesta pasta. Escolha uma em outro disco ou sincronizada com a nuvem.',
    backups_elsewhere:
      'Este servidor usa um banco de dados separado, e o backup é feito por quem cuida dele. Você ainda pode baixar um backup.',
    backup_damaged: 'Este arquivo não é um backup, ou está danificado ou incompleto. Nada foi alterado.',
    backup_newer: 'Este backup foi feito por uma versão mais nova. Atualize este servidor antes. Nada foi alterado.',
    backup_failed: 'Não foi possível salvar o backup. Confira se há espaço no disco.',
    restore_failed:
      'Não foi possível restaurar o backup, e nada foi alterado. Confira se há espaço no disco ou tente outro backup.',
    restore_shared:
      'Outros servidores estão usando este banco de dados. Peça a quem cuida deles para deixar só um ligado e então restaure.',
  },
);
