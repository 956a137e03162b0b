import { Refusal } from '../operations/refusal.js';
import { DEFINITIONS } from '../records/definitions/index.js';
import { EXPORTED_KINDS } from '../records/kinds.js';
import { instant } from '../schemas/parts.js';
import { describeIssue, parseRecord } from '../schemas/records.js';
import { completeRecords } from './complete.js';
import { contradictionsIn } from './consistency.js';
import { FILE_FORMAT, FILE_VERSION, RAW_FORMAT } from './exportFile.js';

const refuse = (cause) => new Refusal(`This file can’t be restored: ${cause}.`);

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refuse('it is not text saved as UTF-8, or it is cut off');
  }
}

function parseJson(text) {
  if (text.trim() === '') throw refuse('it is empty');
  try {
    return JSON.parse(text);
  } catch {
    throw refuse(
      /^\s*{\s*"/.test(text)
        ? 'it is cut off or damaged, so it is not valid JSON'
        : 'it is not a JSON export from this app',
    );
  }
}

function requireOurFormat(file) {
  if (file?.format === RAW_FORMAT) throw refuse('it is a raw copy for repair, not an export');
  if (file?.format !== FILE_FORMAT) throw refuse('it is not an export from this app');
  if (!Number.isInteger(file.version) || file.version < 1) {
    throw refuse('its version is missing, or is not a plain number such as 1');
  }
  if (file.version > FILE_VERSION) {
    throw refuse('it was made by a newer version of the app, so update the app first');
  }
}

// One record at a time, so that a large bad file is refused at its first fault.
function parseList(kind, list) {
  if (list == null && !DEFINITIONS[kind].isAlwaysListed) return [];
  if (!Array.isArray(list)) throw refuse(`its list of ${kind} is missing`);
  return list.map((record, index) => {
    const { data, error } = parseRecord(kind, record);
    if (error) throw refuse(`in entry ${index + 1} of ${kind}, ${describeIssue(error.issues[0])}`);
    return data;
  });
}

/** The records in an export file's bytes. Throws a Refusal that names what is wrong with it. */
export function readExport(bytes) {
  const file = parseJson(decode(bytes));
  requireOurFormat(file);
  const records = Object.fromEntries(
    EXPORTED_KINDS.map((kind) => [kind, parseList(kind, file[kind])]),
  );
  const exportedAt = instant.safeParse(file.exportedAt).data;
  const [contradiction] = contradictionsIn(records, exportedAt);
  if (contradiction) throw refuse(contradiction);
  return completeRecords(records);
}
