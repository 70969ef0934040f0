import { AppError, type ErrorCode } from '../core/errors';

/** react-native-nitro-sound rejects with a message and no code. */
export async function runSoundOperation(
  code: ErrorCode,
  operationName: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    throw new AppError(code, `${operationName} failed: ${String(error)}`, { cause: error });
  }
}
