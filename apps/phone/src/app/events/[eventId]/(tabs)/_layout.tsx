export { EventTabs as default } from '../../../../event/event-tabs';
