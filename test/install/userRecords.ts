/** Gives each species box 4, a note and an entry in the list "Excursion". */
export function seedUserRecords(device, speciesIds: number[]) {
  const at = device.time.toISOString();
  return device.userDatabase.write(async (connection) => {
    await connection.run(
      "INSERT INTO own_list (id, name, created_at) VALUES ('list', 'Excursion', ?)",
      [at],
    );
    for (const id of speciesIds) {
      await connection.run(
        `INSERT INTO progress (species_id, box, due_at, seen, correct, last_result, last_asked_at)
         VALUES (?, 4, '2027-06-01', 4, 4, 'right', ?)`,
        [id, at],
      );
      await connection.run('INSERT INTO note VALUES (?, ?, ?)', [id, `Note on ${id}`, at]);
      await connection.run("INSERT INTO own_list_species VALUES ('list', ?)", [id]);
    }
  });
}

/** Returns the rows of every table of the user database. */
export async function readUserRecords({ userConnection }) {
  const tables = await userConnection.getRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Promise.all(tables.map(({ name }) => userConnection.getRows(`SELECT * FROM ${name}`)));
}
