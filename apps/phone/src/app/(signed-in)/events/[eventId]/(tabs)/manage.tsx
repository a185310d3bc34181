import { forProducers } from '../../../../../event/event-layout';
import { ManageScreen } from '../../../../../manage/manage-screen';

export default forProducers(ManageScreen);
