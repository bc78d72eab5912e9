// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
require('tsx/cjs');

const {InputError} = require('../inputError');

module.exports = async function runTask({modulePath, functionName, input, progressPort}) {
  const task = Object.values(require(modulePath)).find(value => value?.run?.name === functionName);
  if (!task) {
    throw new Error(`${modulePath} exports no task for the function "${functionName}"`);
  }
  try {
    return {output: await task.run(input, status => progressPort.postMessage(status))};
  } catch (error) {
    // A thrown error loses its class between threads.
    if (error instanceof InputError) {
      return {inputErrorMessage: error.message};
    }
    throw error;
  } finally {
    progressPort.close();
  }
};
