export { EventLayout as default } from '../../../../event/event-layout';
