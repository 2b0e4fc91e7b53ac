import type {PipelineErrorCode} from '../../../../core/interactions/types';

/** A failure whose `code` the app explains to the owner. */
export class PipelineError extends Error {
  constructor(
    readonly code: PipelineErrorCode,
    message: string,
  ) {
    super(message);
  }
}
