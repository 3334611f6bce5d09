const { fork } = require('node:child_process');
const { once } = require('node:events');

/** The server runs in a process of its own, outside Jest's React Native module system. */
module.exports = async function startServer() {
  globalThis.serverProcess = fork(require.resolve('./server-process.ts'), { execArgv: ['--import', 'tsx'] });
  const [address] = await Promise.race([
    once(globalThis.serverProcess, 'message'),
    once(globalThis.serverProcess, 'exit'),
  ]);
  if (!address?.port) throw new Error('the test server exited before it was listening');
  process.env.TEST_SERVER_ADDRESS = JSON.stringify(address);
};
