import { forProducers } from '../../../../event/event-layout';
import { StaffScreen } from '../../../../manage/staff-screen';

export default forProducers(StaffScreen);
