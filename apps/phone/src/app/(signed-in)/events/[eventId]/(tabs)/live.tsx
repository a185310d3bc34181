import { forProducers } from '../../../../../event/event-layout';
import { LiveScreen } from '../../../../../live/live-screen';

export default forProducers(LiveScreen);
