export { GuestListRoute as default } from '../../../../door/door-screens';
