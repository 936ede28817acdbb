import {
  Inject,
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { finalize, type Observable } from 'rxjs';
import { ModelQueue } from './model-queue';

/** Holds a queue slot for the whole request. List it before any interceptor that reads an upload. */
@Injectable()
export class ModelQueueInterceptor implements NestInterceptor {
  constructor(@Inject(ModelQueue) private readonly queue: ModelQueue) {}

  intercept(_context: ExecutionContext, next: CallHandler): Observable<unknown> {
    this.queue.reserveSlot();
    return next.handle().pipe(finalize(() => this.queue.releaseSlot()));
  }
}
