import { forProducers } from '../../../../event/event-layout';
import { ShareScreen } from '../../../../manage/share-screen';

export default forProducers(ShareScreen);
