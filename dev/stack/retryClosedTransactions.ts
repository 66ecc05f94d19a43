import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/**
 * When a query loses a lock conflict, the emulator reports INVALID_ARGUMENT, which the SDK doesn't
 * retry. This turns it into ABORTED, the status of a conflict on real Firestore.
 */
export function retryClosedTransactions(db: Firestore): void {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (updateFunction, options) =>
    runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error) {
        if (error instanceof Error && error.message.includes('Transaction is invalid or closed')) {
          throw Object.assign(error, { code: GrpcStatus.ABORTED });
        }
        throw error;
      }
    }, options);
}
