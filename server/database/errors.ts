import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName
  );
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === DEADLOCK_DETECTED;
}

// SQLSTATE classes 08 (connection exception) and 57P (shutdown), then Node's socket errors.
const OUTAGE_CODE = /^(08|57P|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)/;
// pg reports these without a code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export function isDatabaseOutage(error: unknown): boolean {
  return (
    error instanceof Error &&
    ('code' in error ? OUTAGE_CODE.test(String(error.code)) : OUTAGE_MESSAGE.test(error.message))
  );
}
