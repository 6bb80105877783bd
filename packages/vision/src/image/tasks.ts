export { describeFile as describe } from './describe';
export { renderForPrint } from './print';
