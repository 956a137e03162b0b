import { mapValues } from '../objects/mapValues.js';
import { DEFINITIONS } from './definitions/index.js';

export const RECORD_KINDS = Object.keys(DEFINITIONS);

export const EXPORTED_KINDS = RECORD_KINDS.filter((kind) => DEFINITIONS[kind].isExported);

export const NO_RECORDS = mapValues(DEFINITIONS, () => []);
