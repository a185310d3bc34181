export { Home as default } from '../shell/root-layout';
