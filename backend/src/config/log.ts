import { DrizzleQueryError } from 'drizzle-orm';

export interface Log {
  info(line: string): void;
  /** Records a fault without the data that its message may quote. */
  fault(context: string, error: unknown): void;
}

/** The driver's error, under Drizzle's wrapper. */
function rootCause(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The `code` of a system error, or the SQLSTATE of a database error. */
export function codeOf(error: unknown): string | undefined {
  const code = (rootCause(error) as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' ? code : undefined;
}

/** Database and parser messages quote the values that they choke on, so only their kind is told. */
export function describeFault(error: unknown): string {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return 'unknown fault';
  const quotesData = /^2[23]/.test(codeOf(cause) ?? '') || cause instanceof SyntaxError;
  if (quotesData) return `${cause.name} ${codeOf(cause) ?? ''}`.trim();
  return cause.message || (codeOf(cause) ?? cause.name);
}

function framesOf(error: unknown): string {
  if (!(error instanceof Error) || !error.stack?.includes(error.message)) return '';
  return error.stack.slice(error.stack.indexOf(error.message) + error.message.length);
}

export function createLog(write: (line: string) => void = console.error): Log {
  return {
    info: write,
    fault: (context, error) => write(`${context}: ${describeFault(error)}${framesOf(error)}`),
  };
}
