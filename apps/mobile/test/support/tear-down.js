const { once } = require('node:events');
const { rm } = require('node:fs/promises');

module.exports = async () => {
  globalThis.testServer.disconnect();
  await Promise.all([once(globalThis.testServer, 'exit'), rm(process.env.TEST_STYLES)]);
};
