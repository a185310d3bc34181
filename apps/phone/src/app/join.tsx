export { JoinScreen as default } from '../account/join-screen';
