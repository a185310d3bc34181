import { forProducers } from '../../../../../event/event-layout';
import { NewGuestScreen } from '../../../../../guest-form/guest-screen';

export default forProducers(NewGuestScreen);
