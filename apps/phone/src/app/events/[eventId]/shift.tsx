export { ShiftScreen as default } from '../../../shift/shift-screen';
