export { common } from './common';
export { dates } from './dates';
export { entry } from './entry';
export { errors } from './errors';
export { timeZones } from './time-zones';
