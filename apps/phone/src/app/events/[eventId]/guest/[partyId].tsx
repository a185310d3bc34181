export { EditGuestScreen as default } from '../../../../guest-form/guest-screen';
