import { forProducers } from '../../../../event/event-layout';
import { FieldsScreen } from '../../../../manage/fields-screen';

export default forProducers(FieldsScreen);
