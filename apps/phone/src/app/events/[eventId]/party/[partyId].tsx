export { CheckInScreen as default } from '../../../../check-in/check-in-screen';
