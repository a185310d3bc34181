export { GuestListScreen as default } from '../../../../guest-list/guest-list-screen';
