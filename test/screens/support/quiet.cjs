const { globalAgent } = require('node:http');
const { setTimeout } = require('node:timers/promises');

/** Resolves once the app has no request under way. */
exports.untilQuiet = async () => {
  do await setTimeout(100);
  while (Object.keys(globalAgent.sockets).length > 0);
};
