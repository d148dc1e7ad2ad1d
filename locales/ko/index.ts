export { common } from './common';
export { dates } from './dates';
export { errors } from './errors';
export { timeZones } from './time-zones';
