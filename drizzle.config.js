export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './server/*/*/tables.js',
  out: './server/migrations',
};
