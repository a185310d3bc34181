export { SignedInLayout as default } from '../../shell/root-layout';
