export { CheckInRoute as default } from '../../../../door/door-screens';
