import type { SqlConnection } from '~/platform/sqlConnection';

/** The browser tests store a `ReadFault` under this key of `sessionStorage`. */
export const READ_FAULT_KEY = 'readFault';

export interface ReadFault {
  kind: 'hang' | 'fail';
  /** The fault affects the queries that contain this text. */
  sqlFragment: string;
}

/** Returns a connection whose reads hang or fail on request, for the loading and error states. */
export function addReadFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    getRows: (sql, parameters) => {
      const fault: ReadFault | null = JSON.parse(sessionStorage.getItem(READ_FAULT_KEY) ?? 'null');
      if (!fault || !sql.includes(fault.sqlFragment)) return connection.getRows(sql, parameters);
      if (fault.kind === 'hang') return new Promise(() => undefined);
      return Promise.reject(new Error(`Simulated read fault for "${fault.sqlFragment}"`));
    },
  };
}
