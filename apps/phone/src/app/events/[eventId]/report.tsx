import { forProducers } from '../../../event/for-producers';

export default forProducers('ReportScreen');
