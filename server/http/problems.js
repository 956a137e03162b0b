import { NoResultError } from 'kysely';
import { DatabaseUnreachable, isDiskFull } from '../db/failures.js';
import { ApiError } from '../errors.js';

const FOREIGN_KEY_VIOLATION = '23503';

function invalidField({ instancePath, message }) {
  const field = instancePath.slice(1).replaceAll('/', '.');
  if (!field) return new ApiError('invalid_request', { message: `The body is wrong. ${message}.` });
  // Our own messages are whole sentences. Zod's are fragments that need the field's name.
  return new ApiError('invalid_request', {
    field,
    message: message.endsWith('.') ? message : `${field}: ${message}`,
  });
}

function databaseFault(error) {
  if (error instanceof DatabaseUnreachable) return 'the database does not answer';
  return isDiskFull(error) ? 'the disk of the database is full' : null;
}

function asApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.validation) return invalidField(error.validation[0]);
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return new ApiError('too_large', { message: `The body is over the limit of ${kilobytes} KB.` });
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') return new ApiError('not_json');
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new ApiError('invalid_request', { message: 'The body is not valid JSON.' });
  }
  // The account was deleted while this request was under way.
  if (error instanceof NoResultError || error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('signed_out');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) return new ApiError('invalid_request');
  const fault = databaseFault(error);
  request.log.error({ err: error }, fault ?? 'request failed');
  return new ApiError(fault ? 'database_unavailable' : 'server_error');
}

/** Every failure leaves as `{code, message, field?}`. */
export function sendProblem(error, request, reply) {
  const { statusCode, code, message, field } = asApiError(error, request);
  reply.code(statusCode).send({ code, message, field });
}
