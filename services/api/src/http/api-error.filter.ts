import { Catch, HttpException, Logger } from '@nestjs/common';
import type { ArgumentsHost, ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { ApiRefusal } from './api-refusal.ts';

export const MAX_BODY_BYTES = 100_000;
const OUTAGE_RETRY_SECONDS = 5;

/** Express and its body parser put a status on the errors that are the client's fault. */
function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  constructor(private readonly isDatabaseOutage: (error: unknown) => boolean) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const { status, body, retryAfterSeconds } = this.explain(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds !== undefined) response.setHeader('Retry-After', retryAfterSeconds);
    response.status(status).json(body);
  }

  private explain(error: unknown): ApiRefusal {
    if (error instanceof ApiRefusal) return error;

    const status = statusOf(error);
    if (status === 404) return new ApiRefusal('not_found', 'There is no such route.');
    if (status === 413) {
      return new ApiRefusal('body_too_large', `The body is over ${MAX_BODY_BYTES / 1000} kB.`);
    }
    if (status >= 400 && status < 500) {
      const reason = (error as Error).message.toWellFormed();
      return new ApiRefusal('invalid_request', `The request cannot be read: ${reason}`);
    }

    if (this.isDatabaseOutage(error)) {
      this.logger.warn('The database does not answer');
      return new ApiRefusal(
        'database_unavailable',
        'The database does not answer. Try again soon.',
        {
          retryAfterSeconds: OUTAGE_RETRY_SECONDS,
        },
      );
    }
    this.logger.error(error);
    return new ApiRefusal('internal_error', 'Something went wrong on the server.');
  }
}
