import { forProducers } from '../../../../event/event-layout';
import { ReportScreen } from '../../../../report/report-screen';

export default forProducers(ReportScreen);
