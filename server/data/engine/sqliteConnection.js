import Database from 'better-sqlite3';

// SQLite stores these as integers and text; a column's declared type says which to turn back.
const DECODERS = { boolean: Boolean, json: JSON.parse };

function prepare(database, text) {
  const prepared = database.prepare(text);
  if (!prepared.reader) {
    return (values) => {
      prepared.run(values);
      return [];
    };
  }
  const columns = prepared.columns().map(({ name, type }) => ({ name, decode: DECODERS[type] }));
  const blankRow = Object.fromEntries(columns.map(({ name }) => [name, null]));
  // Rows built here from arrays cost much less than the driver's own objects.
  const toRow = (cells) => {
    const row = { ...blankRow };
    columns.forEach(({ name, decode }, index) => {
      if (cells[index] !== null) row[name] = decode ? decode(cells[index]) : cells[index];
    });
    return row;
  };
  prepared.raw();
  return (values) => prepared.all(values).map(toRow);
}

/** One connection, which keeps its prepared statements. */
export function connectSqlite(file, options) {
  const database = new Database(file, options);
  const statements = new Map();
  return {
    dialect: 'sqlite',
    database,
    async query({ text, values = [] }) {
      if (!statements.has(text)) statements.set(text, prepare(database, text));
      return statements.get(text)(
        values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
      );
    },
  };
}
