import { act } from '@testing-library/react-native';

/**
 * Makes every later query of the user database wait. Returns the function that lets them run, or
 * makes the waiting one fail with `error`.
 */
export function blockUserDatabase({ userConnection }) {
  const { getRows } = userConnection;
  let settle;
  const blocker = new Promise((resolve) => (settle = resolve));
  userConnection.getRows = async (sql, parameters) => {
    // A launch reads the schema version before it renders any screen.
    const error = sql.startsWith('PRAGMA') ? undefined : await blocker;
    if (error) throw error;
    return getRows(sql, parameters);
  };
  return (error?) => {
    userConnection.getRows = getRows;
    return act(async () => settle(error));
  };
}
