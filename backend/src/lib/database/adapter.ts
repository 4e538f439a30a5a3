import { PrismaPg } from "@prisma/adapter-pg";

type Adapter = Awaited<ReturnType<PrismaPg["connect"]>>;
type Transaction = Awaited<ReturnType<Adapter["startTransaction"]>>;

/** With `usePhantomQuery`, Prisma leaves the COMMIT and ROLLBACK statements to the adapter. */
function wrapTransaction(transaction: Transaction): Transaction {
  const executeStatement = (sql: string) => transaction.executeRaw({ sql, args: [], argTypes: [] });
  return {
    provider: transaction.provider,
    adapterName: transaction.adapterName,
    options: { usePhantomQuery: true },
    queryRaw: (query) => transaction.queryRaw(query),
    executeRaw: (query) => transaction.executeRaw(query),
    async commit() {
      await executeStatement("COMMIT").finally(() => transaction.commit());
    },
    async rollback() {
      // ROLLBACK fails only on a lost connection, whose transaction PostgreSQL has rolled back.
      await Promise.allSettled([executeStatement("ROLLBACK")]);
      await transaction.rollback();
    },
  };
}

/**
 * Prisma releases a transaction's connection only after a successful COMMIT or ROLLBACK, so each
 * connection lost mid-transaction would occupy the pool forever. This adapter always releases it.
 */
export class ReleasingPgAdapter extends PrismaPg {
  override async connect(): Promise<Adapter> {
    const adapter = await super.connect();
    const startTransaction = adapter.startTransaction.bind(adapter);
    adapter.startTransaction = async (isolationLevel) =>
      wrapTransaction(await startTransaction(isolationLevel));
    return adapter;
  }
}
