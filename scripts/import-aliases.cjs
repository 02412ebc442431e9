// dependency-cruiser reads aliases in webpack's format.
const { resolve } = require('node:path');

module.exports = { resolve: { alias: { '@': resolve(__dirname, '../apps/app') } } };
