import type { LocalDate } from '~/domain/localDate';
import type { AnswerTally, DailyTally } from '~/domain/statistics/accuracy';
import type { Confusion } from '~/domain/statistics/weakSpots';
import type { SqlConnection } from '~/platform/sqlConnection';

/** Selects the answers about `speciesIds` by their stored local date. Both dates are inclusive. */
export interface AnswerFilter {
  speciesIds: readonly number[];
  firstDate: LocalDate;
  lastDate: LocalDate;
}

// The unary plus makes SQLite scan the date range once, instead of seeking for every species.
const BY_DATE_CONDITION = `local_date BETWEEN ?1 AND ?2
  AND +species_id IN (SELECT value FROM json_each(?3))`;
const TALLY_COLUMNS = 'count(*) AS answerCount, sum(correct) AS correctCount';
const MAX_CONFUSION_COUNT = 50;

function selectRows<Row>(connection: SqlConnection, sql: string, filter: AnswerFilter) {
  const { firstDate, lastDate, speciesIds } = filter;
  return connection.getRows<Row>(sql, [firstDate, lastDate, JSON.stringify(speciesIds)]);
}

/** Returns the days that have answers, in ascending order. */
export function readDailyTallies(
  connection: SqlConnection,
  filter: AnswerFilter,
): Promise<DailyTally[]> {
  return selectRows(
    connection,
    `SELECT local_date AS localDate, ${TALLY_COLUMNS} FROM attempt WHERE ${BY_DATE_CONDITION}
     GROUP BY local_date ORDER BY local_date`,
    filter,
  );
}

export async function readSpeciesTallies(
  connection: SqlConnection,
  filter: AnswerFilter,
): Promise<Map<number, AnswerTally>> {
  const rows = await selectRows<AnswerTally & { speciesId: number }>(
    connection,
    `SELECT species_id AS speciesId, ${TALLY_COLUMNS} FROM attempt
     WHERE species_id IN (SELECT value FROM json_each(?3)) AND local_date BETWEEN ?1 AND ?2
     GROUP BY species_id`,
    filter,
  );
  return new Map(rows.map((row) => [row.speciesId, row]));
}

/** Returns the most frequent confusions first, and the most recent first among equals. */
export function readConfusions(
  connection: SqlConnection,
  filter: AnswerFilter,
): Promise<Confusion[]> {
  return selectRows(
    connection,
    `SELECT min(species_id, chosen_species_id) AS firstSpeciesId,
       max(species_id, chosen_species_id) AS secondSpeciesId, count(*) AS count
     FROM attempt WHERE NOT correct AND chosen_species_id != species_id AND ${BY_DATE_CONDITION}
     GROUP BY firstSpeciesId, secondSpeciesId
     ORDER BY count DESC, max(at) DESC LIMIT ${MAX_CONFUSION_COUNT}`,
    filter,
  );
}

/**
 * Returns by species id whether its latest recall answer was correct. An answer counts only if it
 * was the species' first of its day, because any earlier question has shown the name.
 */
export async function readRecallResults(
  connection: SqlConnection,
  filter: AnswerFilter,
): Promise<Map<number, boolean>> {
  const isFirstOfDay = ['attempt', 'exam_answer']
    .map(
      (table) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE species_id = answer.species_id
                    AND local_date = answer.local_date AND at < answer.at)`,
    )
    .join(' AND ');
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await selectRows<{ speciesId: number; correct: number }>(
    connection,
    `WITH exam_answer AS MATERIALIZED (
       SELECT species_id, local_date, started_at AS at, correct
       FROM mock_exam JOIN mock_exam_answer ON exam_id = mock_exam.id
       WHERE viewed AND correct IS NOT NULL AND ${BY_DATE_CONDITION}
     ), latest_recall_attempt AS (
       SELECT (
         SELECT rowid FROM attempt AS answer
         WHERE species_id = value AND local_date BETWEEN ?1 AND ?2
           AND mode != 'mc' AND ${isFirstOfDay}
         ORDER BY local_date DESC LIMIT 1
       ) FROM json_each(?3)
     )
     SELECT species_id AS speciesId, max(local_date), correct FROM (
       SELECT species_id, local_date, correct FROM attempt WHERE rowid IN latest_recall_attempt
       UNION ALL
       SELECT species_id, local_date, correct FROM exam_answer AS answer WHERE ${isFirstOfDay}
     ) GROUP BY species_id`,
    filter,
  );
  return new Map(rows.map(({ speciesId, correct }) => [speciesId, correct === 1]));
}
