import type { FakeServices } from '../fakes/fake-services';

export interface InjectedFailure {
  /** False when the action made fewer operations than `operationIndex + 1`. */
  wasTriggered: boolean;
  remove(): void;
}

const WRITE_STATEMENT = /^(insert|update|delete|begin|commit|vacuum)/i;

/**
 * Makes one database write or file operation fail as on a full disk: the one at `operationIndex`,
 * counted from now. Tests raise the index until `wasTriggered` stays false.
 */
export function injectFailure(services: FakeServices, operationIndex: number): InjectedFailure {
  const { databaseDriver, photoStorage } = services;
  const originalDriver = { ...databaseDriver };
  const originalStorage = { ...photoStorage };
  let operationCount = 0;
  const failure: InjectedFailure = {
    wasTriggered: false,
    remove() {
      Object.assign(databaseDriver, originalDriver);
      Object.assign(photoStorage, originalStorage);
    },
  };

  function addFailure<Arguments extends unknown[], Result>(
    operation: (...operationArguments: Arguments) => Promise<Result>,
    isCounted: (firstArgument: string) => boolean = () => true,
  ): typeof operation {
    return async (...operationArguments) => {
      if (isCounted(String(operationArguments[0])) && operationCount++ === operationIndex) {
        failure.wasTriggered = true;
        throw new Error('database or disk is full');
      }
      return operation(...operationArguments);
    };
  }

  const isWrite = (statement: string): boolean => WRITE_STATEMENT.test(statement);
  databaseDriver.execute = addFailure(originalDriver.execute, isWrite);
  databaseDriver.query = addFailure(originalDriver.query, isWrite);
  photoStorage.saveFile = addFailure(originalStorage.saveFile);
  photoStorage.writeBase64 = addFailure(originalStorage.writeBase64);
  photoStorage.deleteFiles = addFailure(originalStorage.deleteFiles);
  photoStorage.clearCaches = addFailure(originalStorage.clearCaches);
  return failure;
}
