import { EventsScreen } from '../../events/events-screen';
import { signedIn } from '../../shell/signed-in';

export default signedIn(EventsScreen);
