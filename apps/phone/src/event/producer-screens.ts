export { NewGuestScreen } from '../guest-form/guest-screen';
export { LiveNotices } from '../live/live-notices';
export { LiveScreen } from '../live/live-screen';
export { FieldsScreen } from '../manage/fields-screen';
export { ManageScreen } from '../manage/manage-screen';
export { ShareScreen } from '../manage/share-screen';
export { StaffScreen } from '../manage/staff-screen';
export { ReportScreen } from '../report/report-screen';
