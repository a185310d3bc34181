import { EventLayout } from '../../../event/event-layout';
import { signedIn } from '../../../shell/signed-in';

export default signedIn(EventLayout);
