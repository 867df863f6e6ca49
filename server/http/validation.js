import Ajv from 'ajv';

import { isCalendarDate, isInstant, isTimeZone } from '../../domain/dates.js';
import { ValidationError } from '../errors.js';

const MAX_QUOTED_VALUE_LENGTH = 80;

export function isUuid(text) {
  return /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text);
}

// PostgreSQL rejects NUL characters, and UTF-8 cannot encode a lone surrogate.
function isStorableText(text) {
  return !text.includes('\0') && text.isWellFormed();
}

const FORMATS = {
  uuid: isUuid,
  date: isCalendarDate,
  'date-time': isInstant,
  'time-zone': isTimeZone,
  text: isStorableText,
  'non-blank-text': (text) => text.trim() !== '' && isStorableText(text),
};

function describeValue(value) {
  if (Array.isArray(value)) {
    return `an array of length ${value.length}`;
  }
  if (typeof value === 'object' && value !== null) {
    return 'an object';
  }
  return String(JSON.stringify(value)).slice(0, MAX_QUOTED_VALUE_LENGTH);
}

function formatSchemaError([error], requestPart) {
  const parameterName = `${requestPart}${error.instancePath}`;
  if (error.keyword === 'additionalProperties') {
    const propertyName = describeValue(error.params.additionalProperty);
    return new ValidationError(`${parameterName} does not accept property ${propertyName}`);
  }
  if (error.keyword === 'required') {
    return new ValidationError(`${parameterName} ${error.message}`);
  }
  const requirement =
    error.keyword === 'enum'
      ? `must be one of ${error.params.allowedValues.join(', ')}`
      : error.message;
  return new ValidationError(
    `${parameterName} ${requirement}, received ${describeValue(error.data)}`,
  );
}

export function registerValidation(server) {
  const options = { formats: FORMATS, useDefaults: true, verbose: true };
  // Coercion would turn a JSON null into 0, so only URL parameters, which are text, get it.
  const bodyValidator = new Ajv(options);
  // With strictNumbers, text that coerces to Infinity would skip the minimum and maximum checks.
  const urlValidator = new Ajv({ ...options, coerceTypes: true, strictNumbers: false });

  server.setValidatorCompiler(({ schema, httpPart }) =>
    httpPart === 'body' ? bodyValidator.compile(schema) : urlValidator.compile(schema),
  );
  server.setSchemaErrorFormatter(formatSchemaError);
}
