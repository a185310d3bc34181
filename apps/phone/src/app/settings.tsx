import { SettingsScreen } from '../account/settings-screen';
import { signedIn } from '../shell/signed-in';

export default signedIn(SettingsScreen);
