export { common } from './common';
export { dates } from './dates';
export { entry } from './entry';
export { errors } from './errors';
export { eventDetail } from './event-detail';
export { eventForm } from './event-form';
export { home } from './home';
export { timeZones } from './time-zones';
