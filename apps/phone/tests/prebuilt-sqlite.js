// op-sqlite's back end for Node asks for better-sqlite3, which may need a compiler. libsql copies it and comes built.
const Database = require('libsql');

module.exports = class extends Database {
  prepare(query) {
    const statement = super.prepare(query);
    // libsql's `run` stops at a pragma's first row, and so keeps the database locked.
    return query.startsWith('pragma') ? { run: () => statement.all() } : statement;
  }
};
