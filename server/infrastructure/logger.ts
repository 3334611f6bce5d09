import { pino, type DestinationStream, type Level, type Logger } from 'pino';

// Database and HTTP errors carry row values and headers in their other fields.
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
