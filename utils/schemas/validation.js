// All that the app needs zod for. Reach it through `loadSchemas`.
export { mend } from '../backup/mend.js';
export { readExport } from '../backup/readExport.js';
export { faultInChange } from './changes.js';
export { readReply } from './requests.js';
