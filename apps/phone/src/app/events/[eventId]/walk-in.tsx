export { WalkInScreen as default } from '../../../guest-form/walk-in-screen';
